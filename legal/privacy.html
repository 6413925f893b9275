<!doctype html>
<html lang="en">
  <head>
    <!-- Written by tools/privacyPage.js. Edit privacy.json, not this file. -->
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Privacy · Sprigline</title>
    <style>
      :root {
        --canvas: #f1f3f8;
        --panel: #ffffff;
        --edge: #d5dae6;
        --ink: #12151f;
        --ink-soft: #4b546a;
        --teal: #0b7468;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --canvas: #070910;
          --panel: #131823;
          --edge: #283044;
          --ink: #eef1f8;
          --ink-soft: #a3acc0;
          --teal: #2dd4bf;
        }
      }
      * {
        margin: 0;
      }
      body {
        background: radial-gradient(520px 280px at 65% 0, #2dd4bf38, transparent) no-repeat var(--canvas);
        color: var(--ink);
        font:
          1rem/1.55 Inter,
          system-ui,
          sans-serif;
      }
      main {
        max-width: 560px;
        margin: auto;
        padding: 48px 20px;
      }
      header {
        display: flex;
        align-items: center;
        gap: 8px;
        color: var(--teal);
        font-weight: 700;
      }
      h1 {
        margin-top: 26px;
        font-size: 2.25rem;
        letter-spacing: -0.02em;
      }
      h1 + p {
        margin-bottom: 26px;
        font-size: 1.125rem;
      }
      h2 {
        margin-bottom: 4px;
        font-size: 1.0625rem;
      }
      p {
        color: var(--ink-soft);
      }
      section {
        margin-top: 14px;
        padding: 20px;
        border: 1px solid var(--edge);
        border-radius: 16px;
        background: var(--panel);
      }
    </style>
  </head>
  <body>
    <main>
      <header>
        <svg width="32" height="32" viewBox="14 14 72 72" aria-hidden="true">
          <mask id="sprig" stroke-linecap="round" stroke-linejoin="round">
            <g fill="#fff" stroke="#fff" stroke-width="5.2">
              <path d="M32 31V44a14 14 0 0 0 14 14H54" fill="none" />
              <path d="M54 58h8a19 19 0 0 0 19 -19V37H73a19 19 0 0 0 -19 19z" />
              <path d="M57.5 55.9Q65.3 45.4 75.6 42.0Q67.5 49.2 57.5 55.9" fill="#000" stroke="none" />
              <path d="M32 31V68.5a14 14 0 0 0 14 14H54" fill="none" />
              <path d="M54 82.5h6.5a12.5 12.5 0 0 0 12.5 -12.5V68H66.5a12.5 12.5 0 0 0 -12.5 12.5z" />
              <path d="M56.5 81.0Q62.0 73.8 69.2 71.5Q63.5 76.4 56.5 81.0" fill="#000" stroke="none" />
            </g>
            <circle cx="32" cy="31" r="16" fill="#fff" />
            <path d="M25 31.5l5 5 9.2-10" fill="none" stroke="#000" stroke-width="4.4" />
          </mask>
          <rect width="100" height="100" fill="currentColor" mask="url(#sprig)" />
        </svg>
        <span>Sprigline</span>
      </header>
      <h1>Privacy</h1>
      <p>Your tasks stay on your device. Sprigline never sends them anywhere.</p>
      <section>
        <h2>No account</h2>
        <p>
          There is no sign-up, no sync and no server. Your lists, tasks and settings are kept in the app’s own
          storage.
        </p>
      </section>
      <section>
        <h2>Nothing collected</h2>
        <p>
          There is no analytics, tracking or crash reporting. The app tells us nothing about you or how you
          use it.
        </p>
      </section>
      <section>
        <h2>No network</h2>
        <p>
          The phone app makes no network requests. On Android it does not even have permission to use the
          internet. In a browser it loads only its own files.
        </p>
      </section>
      <section>
        <h2>Your export is your only backup</h2>
        <p>
          Sprigline keeps its data out of your phone’s own backups. Deleting the app or clearing its data
          erases your tasks, so export them from Settings now and then, and before you change phones.
        </p>
      </section>
      <section>
        <h2>Exports are yours</h2>
        <p>
          An export is a readable JSON file, and it goes only where you send it. It is not encrypted: anyone
          who has the file can read it. An import reads only the file you pick.
        </p>
      </section>
      <section>
        <h2>Reminders are local</h2>
        <p>
          Your phone schedules them itself, with no push service. A reminder shows its task, so it may appear
          on your lock screen. You can change that in your phone’s notification settings.
        </p>
      </section>
      <section>
        <h2>No ad service</h2>
        <p>This release includes no ad service, shows no ads and reads no advertising identifier.</p>
      </section>
    </main>
  </body>
</html>
