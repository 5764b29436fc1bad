def set_plan(app, hostel_code, plan):
    """Run the operator's command and return its result."""
    return app.test_cli_runner().invoke(args=["hostels", "set-plan", hostel_code, plan])
