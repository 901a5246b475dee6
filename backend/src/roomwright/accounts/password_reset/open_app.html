<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="data:," />
    <title>Reset your password · Roomwright</title>
    <style>
      :root {
        --screen: #f2f2f7;
        --card: #ffffff;
        --text: #0f172a;
        --secondary: #475569;
        --accent: #2563eb;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --screen: #111113;
          --card: #1c1c1f;
          --text: #ffffff;
          --secondary: #aeb4bf;
          --accent: #409cff;
        }
      }
      body {
        display: grid;
        place-items: center;
        min-height: 100dvh;
        margin: 0;
        background: var(--screen);
        color: var(--secondary);
        font:
          16px/1.45 -apple-system,
          Roboto,
          sans-serif;
      }
      main {
        max-width: 360px;
        margin: 16px;
        padding: 32px 24px 16px;
        border-radius: 24px;
        background: var(--card);
      }
      header {
        color: var(--accent);
        font-weight: 700;
      }
      h1 {
        margin: 8px 0;
        color: var(--text);
        font-size: 28px;
        line-height: 1.15;
      }
      a {
        display: block;
        margin: 24px 0;
        padding: 15px;
        border-radius: 16px;
        background: var(--accent);
        color: var(--card);
        font-size: 17px;
        font-weight: 600;
        text-align: center;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <main>
      <header>Roomwright</header>
      <h1>Reset your password</h1>
      <p>You choose your new password in the app.</p>
      <a id="open-app">Open Roomwright</a>
      <p>Reading this on a computer? Open the same e-mail on the phone that has Roomwright.</p>
    </main>
    <script>
      const token = encodeURIComponent(location.hash.slice(1));
      document.getElementById('open-app').href = `roomwright://reset-password?token=${token}`;
    </script>
  </body>
</html>
