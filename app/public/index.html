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
        --pressed: rgba(35, 72, 138, 0.09);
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
      /* The elements of src/ui, as React Native has them. With :where, any style of the app overrides these. */
      :where(.box, .words) {
        box-sizing: border-box;
        margin: 0;
        padding: 0;
        border: 0 solid;
      }
      :where(.box) {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
      }
      :where(.words) {
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(.one-line, .few-lines) {
        max-width: 100%;
        overflow: hidden;
        text-overflow: ellipsis;
      }
      :where(.one-line) {
        white-space: nowrap;
      }
      :where(.few-lines) {
        display: -webkit-box;
        -webkit-box-orient: vertical;
      }
      .strokes {
        flex-shrink: 0;
        overflow: visible;
        fill: none;
        stroke: currentColor;
        stroke-linecap: round;
        stroke-linejoin: round;
      }
      :where(.touchable) {
        background: none;
        text-align: start;
        cursor: pointer;
        touch-action: manipulation;
      }
      .touchable:active {
        opacity: 0.75;
      }
      .touchable:disabled {
        opacity: 0.45;
        cursor: default;
      }
      .tinted:enabled:active {
        background-color: var(--pressed);
      }
      @media (hover: hover) {
        .tinted:enabled:hover {
          background-color: var(--pressed);
        }
      }
      @media (prefers-reduced-motion: no-preference) {
        .landing {
          animation: land 180ms cubic-bezier(0.33, 1, 0.68, 1);
        }
      }
      @keyframes land {
        from {
          transform: scale(1.4);
        }
      }
      .scroller {
        flex: 1;
        overflow: hidden auto;
        will-change: scroll-position;
      }
      /* A layer of its own, so that the browser keeps its painting while other rows come and go. */
      [data-row] {
        contain: layout style;
      }
      .gap {
        overflow-anchor: none;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #161513;
          --focus: #a3c0f2;
          --pressed: rgba(163, 192, 242, 0.12);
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
