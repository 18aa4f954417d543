title: Sets, comprehensions, sorting
minutes: 40
skills: [Python, Data Structures]
fileName: shortlist.py
hints:
  - "`{skill.lower() for skill in skills}` makes a lower-case set."
  - Count matches with `len(a & b)`, then sort by `(-count, name)`.
checks:
  - name: Lists missing skills in order
    code: |
      print(list_missing(["SQL", "Python", "Git", "git"], ["python", "Excel"]))
    expected: |
      ['git', 'sql']
  - name: Ranks by matches, then by name
    code: |
      print(rank_candidates(["SQL", "Git"], {"Tara": ["sql"], "Uday": ["GIT", "SQL"], "Bina": ["Git", "C", "Go"]}))
    expected: |
      ['Uday', 'Bina', 'Tara']
  - name: Counts a repeated skill once
    code: |
      print(rank_candidates(["SQL", "Git"], {"Ajay": ["SQL", "sql", "Sql"], "Noor": ["sql", "git"]}))
    expected: |
      ['Noor', 'Ajay']
  - name: Leaves out candidates with no match
    code: |
      print(rank_candidates(["SQL"], {"Ajay": ["Excel"], "Noor": []}))
    expected: |
      []
