title: "Git commits"
minutes: 35
skills: [Git]
fileName: start.sh
hints:
  - "Write `.gitignore` before you add anything, with one pattern on each line."
  - "Stage only the named file for the first commit: `git add .gitignore`."
  - "Once the ignore rules exist, `git add .` stages everything else safely."
checks:
  - name: "Makes two commits in order"
    code: |
      mkdir -p project/{src,node_modules} && cd project
      touch README.md src/app.js src/debug.log node_modules/library.js .env
      bash ../start.sh >/dev/null 2>&1
      git log --reverse --format=%s
    expected: |
      Add ignore rules
      Add the app
  - name: "Has only the ignore rules in the first commit"
    code: |
      mkdir -p project/{src,node_modules} && cd project
      touch README.md src/app.js src/debug.log node_modules/library.js .env
      bash ../start.sh >/dev/null 2>&1
      git ls-tree -r --name-only HEAD~1
    expected: |
      .gitignore
  - name: "Tracks only the source files"
    code: |
      mkdir -p project/{src,node_modules} && cd project
      touch README.md src/app.js src/debug.log node_modules/library.js .env
      bash ../start.sh >/dev/null 2>&1
      git ls-tree -r --name-only HEAD
    expected: |
      .gitignore
      README.md
      src/app.js
  - name: "Keeps ignored files on disk"
    code: |
      mkdir -p project/{src,node_modules} && cd project
      touch README.md src/app.js src/debug.log node_modules/library.js .env
      bash ../start.sh >/dev/null 2>&1
      git status --short --ignored
    expected: |
      !! .env
      !! node_modules/
      !! src/debug.log
