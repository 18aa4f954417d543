<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- Without maximum-scale, iOS zooms in whenever the editor gets focus. -->
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
    <title>Firstrung lab</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./styles/theme.css" />
    <link rel="stylesheet" href="./styles/page.css" />
    <link rel="stylesheet" href="./styles/code.css" />
    <link rel="stylesheet" href="./styles/checks.css" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <svg hidden>
      <symbol id="icon-chevron" viewBox="0 0 24 24"><path d="m6 9 6 6 6-6" /></symbol>
      <symbol id="icon-book" viewBox="0 0 24 24">
        <path d="M12 7C10.5 5 7.5 4.5 3 4.5v14c4.5 0 7.5.5 9 2 1.5-1.5 4.5-2 9-2v-14c-4.5 0-7.5.5-9 2.5Zm0 0v13.5" />
      </symbol>
      <symbol id="icon-bulb" viewBox="0 0 24 24">
        <path d="M9.5 17c0-2.5-3.5-3.5-3.5-8a6 6 0 0 1 12 0c0 4.5-3.5 5.5-3.5 8Zm.5 3.5h4" />
      </symbol>
      <symbol id="icon-undo" viewBox="0 0 24 24"><path d="M11 19v-4c5 0 7.5 1 10 4 0-6-2-10-10-10V5l-8 7Z" /></symbol>
      <symbol id="icon-reset" viewBox="0 0 24 24"><path d="M4.5 13A7.5 7.5 0 1 0 7 6.5L4.5 9m0-5v5h5" /></symbol>
      <symbol id="icon-play" viewBox="0 0 24 24"><path d="M7 5v14l12-7Z" fill="currentColor" /></symbol>
      <symbol id="icon-passed" viewBox="0 0 24 24"><path d="m6 12.5 4 4.5 8-10" /></symbol>
      <symbol id="icon-failed" viewBox="0 0 24 24"><path d="m7 7 10 10M17 7 7 17" /></symbol>
    </svg>

    <p id="load-failure" class="load-failure" hidden>Open this lab from the Firstrung app.</p>

    <main id="lab" hidden>
      <p id="notice" class="panel notice" hidden></p>

      <details id="lesson" class="panel lesson">
        <summary>
          <span class="tile"
            ><svg class="icon" aria-hidden="true"><use href="#icon-book" /></svg
          ></span>
          <span class="summary-text"><strong>Lesson</strong><span id="reading-time" class="caption"></span></span>
          <svg class="icon chevron" aria-hidden="true"><use href="#icon-chevron" /></svg>
        </summary>
        <div id="lesson-text" class="prose"></div>
      </details>

      <section>
        <h1 id="task-title"></h1>
        <div id="task-text" class="prose task"></div>
      </section>

      <section class="editor">
        <header>
          <span id="file-name" class="caption"></span>
          <button id="undo">
            <svg class="icon" aria-hidden="true"><use href="#icon-undo" /></svg>Undo
          </button>
          <button id="reset">
            <svg class="icon" aria-hidden="true"><use href="#icon-reset" /></svg>Reset
          </button>
        </header>
        <div id="editor"></div>
        <div id="symbol-keys" class="symbol-keys" role="toolbar" aria-label="Symbol keys"></div>
      </section>

      <div id="run-row" class="run-row">
        <div>
          <strong id="run-summary" role="status"></strong>
          <div id="check-segments" class="check-segments"></div>
        </div>
        <button id="run" class="button">
          <svg class="icon" aria-hidden="true"><use href="#icon-play" /></svg><span id="run-label">Run checks</span>
        </button>
      </div>

      <div id="problem" class="panel problem" role="alert" hidden>
        <strong id="problem-title"></strong>
        <pre id="problem-detail"></pre>
        <button id="problem-reload" class="button">Reload lab</button>
      </div>

      <div id="checks" class="panel checks"></div>

      <details id="console" class="panel" hidden>
        <summary>
          <strong class="summary-text">Console</strong>
          <svg class="icon chevron" aria-hidden="true"><use href="#icon-chevron" /></svg>
        </summary>
        <pre id="console-text" class="console-text"></pre>
      </details>

      <ol id="hints" class="hints" aria-live="polite"></ol>
      <button id="next-hint" class="button secondary">
        <svg class="icon" aria-hidden="true"><use href="#icon-bulb" /></svg><span id="next-hint-label"></span>
      </button>
    </main>

    <dialog id="reset-dialog" aria-labelledby="reset-title">
      <form method="dialog">
        <h2 id="reset-title">Start again?</h2>
        <p>The starter code will replace what you've written.</p>
        <button class="button secondary">Keep my code</button>
        <button id="confirm-reset" class="button destructive">Reset code</button>
      </form>
    </dialog>
  </body>
</html>
