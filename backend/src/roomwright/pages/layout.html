<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="data:," />
    <title>$title · Roomwright</title>
    $head
    <style>
      :root {
        --screen: #f2f2f7;
        --card: #ffffff;
        --text: #0f172a;
        --secondary: #475569;
        --accent: #2563eb;
        --tint: #dbeafe;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --screen: #111113;
          --card: #1c1c1f;
          --text: #ffffff;
          --secondary: #aeb4bf;
          --accent: #409cff;
          --tint: #1b2c45;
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
        text-align: center;
      }
      main {
        width: min(400px, 100vw - 32px);
      }
      header {
        margin: 16px;
        color: var(--accent);
        font-weight: 700;
      }
      h1 {
        margin: 0;
        color: var(--text);
        font-size: 24px;
        line-height: 1.2;
        overflow-wrap: anywhere;
        white-space: pre-wrap;
      }
      p {
        margin: 4px 0 0;
        overflow-wrap: anywhere;
        text-wrap: balance;
      }
      .caption {
        padding: 24px 16px 16px;
        border-radius: 24px;
        background: var(--card);
      }
      .button {
        display: block;
        margin-top: 20px;
        padding: 15px;
        border-radius: 16px;
        background: var(--accent);
        color: var(--card);
        font-size: 17px;
        font-weight: 600;
        text-decoration: none;
      }
      .note {
        margin: 16px;
        font-size: 14px;
      }
      .button:active {
        opacity: 0.8;
      }
      .card {
        overflow: hidden;
        border-radius: 24px;
        background: var(--card);
        box-shadow: 0 8px 32px rgb(15 23 42 / 8%);
      }
      .card .caption {
        padding-top: 20px;
      }
      .picture {
        background: var(--tint);
      }
      /* A plan's picture has a white ground in both colour schemes. */
      .picture img {
        display: block;
        width: 100%;
        max-height: 44dvh;
        background: #ffffff;
        object-fit: contain;
      }
      svg {
        display: block;
        fill: none;
        stroke: var(--accent);
        stroke-width: 1.5;
      }
      .illustration .floor {
        fill: var(--card);
        stroke: none;
      }
      .illustration .walls {
        stroke-width: 6;
      }
      .symbol {
        width: 64px;
        margin: 8px auto 16px;
        border-radius: 20px;
        background: var(--tint);
        stroke-linecap: round;
        stroke-width: 2;
      }
      .symbol ~ p {
        margin: 8px 16px 12px;
      }
      /* The link's image covers the whole card, so a tap anywhere on it opens Quick Look. */
      .launcher {
        position: relative;
      }
      .launcher .caption {
        padding-top: 78%;
      }
      .launcher a,
      .launcher img {
        position: absolute;
        inset: 0;
        width: 100%;
        height: 100%;
        object-fit: contain;
        object-position: top;
      }
    </style>
  </head>
  <body>
    <main>
      <header>Roomwright</header>
      $content
    </main>
  </body>
</html>
