from tests.support.concurrency import run_concurrently

PHONE_COUNT = 4


def test_new_workers_accept_simultaneous_sign_ins(deployment, hostel, housekeeper):
    deployment.api.stop()
    deployment.api.start()

    responses = run_concurrently(*[hostel.request_sign_in] * PHONE_COUNT)

    assert [response.status_code for response in responses] == [200] * PHONE_COUNT
