{% extends "privacy/base.html" %}

{% block title %}Privacy{% endblock %}

{% block content %}
<p>Topsheet non mostra pubblicità e non ti traccia. L'app comunica solo con questo server.</p>
<section>
  <h2>Cosa viene conservato</h2>
  <ul>
    <li>Il tuo nome, la lingua, il nome utente o l'indirizzo e-mail e un hash della password.</li>
    <li>Le camere e i letti del tuo ostello, a chi sono stati assegnati, chi li ha puliti e quando.</li>
    <li>Note, tempo extra, richieste e foto. Dalle foto vengono rimossi la posizione e i dati della fotocamera.</li>
    <li>I telefoni su cui hai effettuato l'accesso, come numeri casuali, e gli accessi falliti recenti.</li>
  </ul>
</section>
<section>
  <h2>Chi può vederlo</h2>
  <p>I responsabili vedono tutto del proprio ostello. Il personale ai piani vede solo le camere che gli sono assegnate. Il gestore di questo server può accedere ai dati per far funzionare il servizio.</p>
</section>
<section>
  <h2>Come farlo cancellare</h2>
  <p><strong>I responsabili</strong> chiedono di eliminare l'ostello nelle Impostazioni. Dopo {{ erasure_days }} giorni tutti i dati e le foto vengono cancellati. Fino ad allora ogni responsabile può annullare la richiesta.</p>
  <p><strong>Il personale ai piani</strong> chiede di eliminare i propri dati nelle Impostazioni. L'accesso termina subito; il tuo nome, le foto e tutto ciò che hai scritto vengono cancellati entro un giorno. I conteggi delle pulizie e le segnalazioni di manutenzione restano, senza il tuo nome.</p>
  <p>I backup sono conservati al massimo per 14 giorni, quindi la cancellazione è completa entro 30 giorni.</p>
</section>
<section>
  <h2>Domande</h2>
  <p>Per domande, o per cancellare i tuoi dati se non riesci ad accedere, scrivi a <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
</section>
{% endblock %}
