<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta http-equiv="Content-Security-Policy" content="%CONTENT_SECURITY_POLICY%" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <!-- Translating the page would send its text to a server. -->
    <meta name="google" content="notranslate" />
    <title>%WEB_TITLE%</title>
    <link rel="stylesheet" href="/fonts/pretendard.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        /* Otherwise a swipe to the right goes back and leaves the app. */
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. 이 앱을 쓰려면 JavaScript가 필요해요.</noscript>
    <div id="root"></div>
  </body>
</html>
