<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#faf7f2" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#161513" media="(prefers-color-scheme: dark)" />
    <title>Otayori</title>
    <link rel="icon" href="/icons/192.png" />
    <link rel="apple-touch-icon" href="/icons/180.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #faf7f2;
        --focus: #23488a;
        /* Japanese breaks between phrases, and never before 。 or a small kana. */
        word-break: auto-phrase;
        line-break: strict;
      }
      :focus-visible {
        outline: 2px solid var(--focus);
        outline-offset: 1px;
      }
      h1:focus-visible {
        outline: none;
      }
      #announcements {
        position: fixed;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #161513;
          --focus: #a3c0f2;
        }
      }
    </style>
  </head>
  <body>
    <noscript>おたよりには JavaScript が必要です。 Otayori needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcements" role="log"></div>
  </body>
</html>
