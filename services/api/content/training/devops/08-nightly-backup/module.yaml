title: "Project: nightly backup"
minutes: 70
skills: [Linux, Shell Scripting]
fileName: backup.sh
hints:
  - "Test `[[ -d $source_directory ]]` before you create or delete anything."
  - "`tar -czf \"$archive\" -C \"$source_directory\" .` stores the contents without the directory's own path."
  - "`printf '%s\\n' backups/backup-*.tar.gz | head -n -3` lists all but the newest three. Remove each in a `while read` loop."
checks:
  - name: "Creates an archive that can be restored"
    code: |
      mkdir 'patient records' restored
      echo 'Token 12' > 'patient records/today.txt'
      bash backup.sh 'patient records' 2026-03-04 >/dev/null; echo "exit $?"
      tar -xzf backups/backup-2026-03-04.tar.gz -C restored
      cat restored/today.txt
    expected: |
      exit 0
      Token 12
  - name: "Keeps the latest three and unrelated files"
    code: |
      mkdir records backups
      touch backups/audit.txt backups/backup-2026-03-0{4,3,2,1}.tar.gz
      bash backup.sh records 2026-03-05 >/dev/null
      ls backups
    expected: |
      audit.txt
      backup-2026-03-03.tar.gz
      backup-2026-03-04.tar.gz
      backup-2026-03-05.tar.gz
  - name: "Changes nothing when the source is missing"
    code: |
      mkdir backups
      touch backups/backup-2026-03-0{1,2,3,4}.tar.gz
      bash backup.sh missing 2026-03-05 2>/dev/null; echo "exit $?"
      ls backups
    expected: |
      exit 1
      backup-2026-03-01.tar.gz
      backup-2026-03-02.tar.gz
      backup-2026-03-03.tar.gz
      backup-2026-03-04.tar.gz
