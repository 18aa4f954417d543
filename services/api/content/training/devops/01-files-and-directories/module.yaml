title: "Files and directories"
minutes: 30
skills: [Linux, Shell Scripting]
fileName: setup.sh
hints:
  - "`mkdir -p shop/logs shop/config` creates the parent too, and is safe to repeat."
  - "`cp` keeps the original file. Its second argument can be a full path with a new name."
  - "Use `>` for the version file and `>>` for the log."
checks:
  - name: "Creates the directories"
    code: |
      echo 'CITY=Indore' > sample.env
      bash setup.sh >/dev/null
      find shop -type d | sort
    expected: |
      shop
      shop/config
      shop/logs
  - name: "Copies the settings and keeps the original"
    code: |
      echo 'CITY=Indore' > sample.env
      bash setup.sh >/dev/null
      grep -H CITY sample.env shop/config/app.env
    expected: |
      sample.env:CITY=Indore
      shop/config/app.env:CITY=Indore
  - name: "Keeps one version line after a second run"
    code: |
      echo 'CITY=Indore' > sample.env
      bash setup.sh >/dev/null
      bash setup.sh 2>&1 >/dev/null
      cat shop/VERSION
    expected: |
      1.0.0
  - name: "Appends to the log on every run"
    code: |
      echo 'CITY=Indore' > sample.env
      bash setup.sh >/dev/null
      bash setup.sh >/dev/null
      cat shop/logs/setup.log
    expected: |
      setup done
      setup done
