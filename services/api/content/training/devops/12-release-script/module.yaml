title: "Project: release script"
minutes: 70
skills: [Git, Shell Scripting]
fileName: release.sh
hints:
  - "`git describe --tags --abbrev=0` prints the latest tag, and `git log --reverse --format=%s \"$tag..HEAD\"` prints the subjects since then."
  - "Split the version with `IFS=. read -r major minor patch <<< \"${tag#v}\"`."
  - "Use `grep -q '^feat:' <<< \"$subjects\"` as the condition, and `git tag -a \"$version\" -m \"$version\"` to tag."
checks:
  - name: "Raises the patch when no subject starts with feat"
    code: |
      git init -q app && cd app
      create_commit() { git commit -q --allow-empty -m "$1"; }
      create_commit 'feat: add login'
      git tag -a v1.9.3 -m v1.9.3
      create_commit 'fix: allow feat: in titles'
      bash ../release.sh
    expected: |
      v1.9.4
      - fix: allow feat: in titles
  - name: "Raises the minor and lists changes oldest first"
    code: |
      git init -q app && cd app
      create_commit() { git commit -q --allow-empty -m "$1"; }
      create_commit 'feat: add login'
      git tag -a v1.9.3 -m v1.9.3
      create_commit 'feat: add UPI'
      create_commit 'fix: round GST'
      bash ../release.sh
    expected: |
      v1.10.0
      - feat: add UPI
      - fix: round GST
  - name: "Puts an annotated tag on the latest commit"
    code: |
      git init -q app && cd app
      create_commit() { git commit -q --allow-empty -m "$1"; }
      create_commit 'feat: add login'
      git tag -a v1.9.3 -m v1.9.3
      create_commit 'fix: round GST'
      bash ../release.sh >/dev/null
      git tag --points-at HEAD --format='%(objecttype) %(refname:short)'
    expected: |
      tag v1.9.4
  - name: "Refuses an empty release"
    code: |
      git init -q app && cd app
      create_commit() { git commit -q --allow-empty -m "$1"; }
      create_commit 'feat: add login'
      git tag -a v1.9.3 -m v1.9.3
      bash ../release.sh 2>&1; echo "exit $?"
      git tag
    expected: |
      Nothing to release
      exit 1
      v1.9.3
