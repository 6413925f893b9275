<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" />
    <title>%WEB_TITLE%</title>
    <style>
      /* The app's canvas colours, so that nothing flashes before its scripts load. */
      html {
        background: light-dark(#f1f3f8, #070910);
      }

      /* The app fills the window and does its own scrolling. */
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
      }
      noscript p {
        padding: 20px;
        font:
          15px system-ui,
          sans-serif;
        text-align: center;
      }
    </style>
    <script>
      // The chosen theme, before the first paint. The app takes over once it has read its settings.
      try {
        const { theme } = JSON.parse(localStorage.getItem('sprigline/settings'));
        if (theme === 'light' || theme === 'dark') document.documentElement.style.colorScheme = theme;
      } catch {
        // With no readable choice, the page follows the system.
      }
      document.querySelector('meta[name=theme-color]').content = getComputedStyle(
        document.documentElement,
      ).backgroundColor;
    </script>
  </head>
  <body>
    <noscript><p>Turn on JavaScript to use Sprigline.</p></noscript>
    <div id="root"></div>
  </body>
</html>
