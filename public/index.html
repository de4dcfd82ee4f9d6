<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <meta name="referrer" content="strict-origin" />
        <title>Goodturn</title>
        <link rel="manifest" href="/manifest.json" />
        <link rel="apple-touch-icon" href="/icon-192.png" />
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
            }
            #root {
                display: flex;
            }
            * {
                scrollbar-width: thin;
                scrollbar-color: rgb(var(--soft) / 0.4) transparent;
            }
            /* The router collapses the screens beneath the open one. Their lists would measure every row as empty,
               lose their place and load page after page, so they keep their size unseen. */
            [aria-hidden='true']:has(.stacked-screen) {
                display: flex !important;
                visibility: hidden;
            }
            @media (prefers-color-scheme: dark) {
                html {
                    background: #0a0a0a;
                }
            }
        </style>
    </head>
    <body>
        <noscript>Goodturn needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
