title: "Branches, merges and reverts"
minutes: 40
skills: [Git]
fileName: hotfix.sh
hints:
  - "Start the branch from main: `git switch -c hotfix main`."
  - "`git revert --no-edit \"$bad_commit\"` adds a commit that undoes the bad one."
  - "Switch to `main`, run `git merge --no-ff hotfix -m \"Merge hotfix\"`, then `git branch -d hotfix`."
checks:
  - name: "Restores the fee and keeps later work"
    code: |
      git init -q shop && cd shop
      commit_file() { echo "$2" > "$1"; git add .; git commit -qm "$3"; }
      commit_file fee.txt 30 'Set the fee'
      commit_file fee.txt 3000 'Raise the fee'
      bad_commit=$(git rev-parse HEAD)
      commit_file menu.txt dosa 'Add the menu'
      git switch -qc draft
      commit_file draft.txt unfinished 'Start a draft'
      GIT_EDITOR=true bash ../hotfix.sh "$bad_commit" >/dev/null 2>&1
      git show main:fee.txt main:menu.txt
    expected: |
      30
      dosa
  - name: "Merges the revert with a merge commit"
    code: |
      git init -q shop && cd shop
      commit_file() { echo "$2" > "$1"; git add .; git commit -qm "$3"; }
      commit_file fee.txt 30 'Set the fee'
      commit_file fee.txt 3000 'Raise the fee'
      bad_commit=$(git rev-parse HEAD)
      commit_file menu.txt dosa 'Add the menu'
      git switch -qc draft
      commit_file draft.txt unfinished 'Start a draft'
      GIT_EDITOR=true bash ../hotfix.sh "$bad_commit" >/dev/null 2>&1
      git log -1 --format=%s main
      git log -1 --format=%s main^2
    expected: |
      Merge hotfix
      Revert "Raise the fee"
  - name: "Keeps unfinished work out of main"
    code: |
      git init -q shop && cd shop
      commit_file() { echo "$2" > "$1"; git add .; git commit -qm "$3"; }
      commit_file fee.txt 30 'Set the fee'
      commit_file fee.txt 3000 'Raise the fee'
      bad_commit=$(git rev-parse HEAD)
      commit_file menu.txt dosa 'Add the menu'
      git switch -qc draft
      commit_file draft.txt unfinished 'Start a draft'
      GIT_EDITOR=true bash ../hotfix.sh "$bad_commit" >/dev/null 2>&1
      git ls-tree --name-only main
    expected: |
      fee.txt
      menu.txt
  - name: "Ends on main without the hotfix branch"
    code: |
      git init -q shop && cd shop
      commit_file() { echo "$2" > "$1"; git add .; git commit -qm "$3"; }
      commit_file fee.txt 30 'Set the fee'
      commit_file fee.txt 3000 'Raise the fee'
      bad_commit=$(git rev-parse HEAD)
      commit_file menu.txt dosa 'Add the menu'
      git switch -qc draft
      commit_file draft.txt unfinished 'Start a draft'
      GIT_EDITOR=true bash ../hotfix.sh "$bad_commit" >/dev/null 2>&1
      git branch --format='%(refname:short)'
      echo "Current: $(git branch --show-current)"
    expected: |
      draft
      main
      Current: main
