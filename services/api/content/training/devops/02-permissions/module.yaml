title: "Users and permissions"
minutes: 30
skills: [Linux]
fileName: secure.sh
hints:
  - "Add read (4), write (2) and execute (1) for the owner, the group and others in turn."
  - "Read and write for the owner alone is `chmod 600 db.env`."
  - "A directory needs execute permission to be entered. `chmod 640 reports/*.csv` changes every CSV file."
checks:
  - name: "Keeps the database password private"
    code: |
      mkdir reports
      touch db.env deploy.sh reports/gst.csv reports/sales.csv
      chmod -R 777 db.env deploy.sh reports
      bash secure.sh >/dev/null
      stat -c '%A %n' db.env
    expected: |
      -rw------- db.env
  - name: "Lets the group run the script"
    code: |
      mkdir reports
      touch db.env deploy.sh reports/gst.csv reports/sales.csv
      chmod -R 777 db.env deploy.sh reports
      bash secure.sh >/dev/null
      stat -c '%A %n' deploy.sh
    expected: |
      -rwxr-x--- deploy.sh
  - name: "Lets the group enter the directory"
    code: |
      mkdir reports
      touch db.env deploy.sh reports/gst.csv reports/sales.csv
      chmod -R 777 db.env deploy.sh reports
      bash secure.sh >/dev/null
      stat -c '%A %n' reports
    expected: |
      drwxr-x--- reports
  - name: "Lets the group read each report"
    code: |
      mkdir reports
      touch db.env deploy.sh reports/gst.csv reports/sales.csv
      chmod -R 777 db.env deploy.sh reports
      bash secure.sh >/dev/null
      stat -c '%A %n' reports/*.csv
    expected: |
      -rw-r----- reports/gst.csv
      -rw-r----- reports/sales.csv
