<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>おたより</title>
    <link rel="apple-touch-icon" href="/icons/180.png" />
    <!-- It names no start_url, so the icon opens this very address, code included. -->
    <link rel="manifest" href="/home-screen.webmanifest" />
    <script src="/home-screen.js"></script>
    <style>
      body {
        font-family: system-ui, sans-serif;
        line-height: 1.7;
        max-width: 30em;
        margin: 0 auto;
        padding: 32px 24px;
        background: #faf7f2;
      }
      h1 {
        font-size: 1.4em;
      }
      li {
        margin-bottom: 0.6em;
      }
      a {
        display: inline-block;
        padding: 12px 0;
        color: inherit;
      }
      :root[lang="ja"] main[lang="en"],
      :root[lang="en"] main[lang="ja"] {
        display: none;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #161513;
        }
      }
    </style>
  </head>
  <body>
    <img src="/icons/180.png" width="72" height="72" alt="" style="border-radius: 16px" />
    <main lang="ja">
      <h1>ホーム画面に追加すると、リマインダーが届きます</h1>
      <ol>
        <li>このページのまま、Safari の<b>共有</b>ボタンを押します。</li>
        <li><b>ホーム画面に追加</b>を選びます。</li>
        <li>すぐにホーム画面の<b>おたより</b>を開きます。いまのアカウントが引き継がれます。</li>
      </ol>
      <a href="/">おたよりに戻る</a>
    </main>
    <main lang="en">
      <h1>Add Otayori to your Home Screen to get reminders</h1>
      <ol>
        <li>Stay on this page and tap Safari’s <b>Share</b> button.</li>
        <li>Choose <b>Add to Home Screen</b>.</li>
        <li>Open the new icon straight away. Your account comes with you.</li>
      </ol>
      <a href="/">Back to Otayori</a>
    </main>
  </body>
</html>
