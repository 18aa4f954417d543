title: "Project: trip splitter"
minutes: 60
skills: [Python, Data Structures]
fileName: trip.py
hints:
  - Add the full amount to the payer, then subtract a share from each person.
  - A person whose index is below the remainder owes one paisa more.
  - Sort the debtors with the key `(balances[name], name)`.
checks:
  - name: Combines several expenses
    code: |
      balances = get_balances([
          {"payer": "Anu", "paise": 9000, "people": ["Anu", "Dev", "Raj"]},
          {"payer": "Dev", "paise": 3000, "people": ["Raj"]},
      ])
      print(sorted(balances.items()))
    expected: |
      [('Anu', 6000), ('Dev', 0), ('Raj', -6000)]
  - name: Gives leftover paise to the first people
    code: |
      balances = get_balances([{"payer": "Anu", "paise": 101, "people": ["Raj", "Dev", "Anu"]}])
      print(sorted(balances.items()))
    expected: |
      [('Anu', 68), ('Dev', -34), ('Raj', -34)]
  - name: Lists the largest debt first
    code: |
      print(list_debtors({"Raj": -20, "Anu": 90, "Zoya": -50, "Dev": -20, "Om": 0}))
    expected: |
      ['Zoya', 'Dev', 'Raj']
  - name: Handles a trip with no expenses
    code: |
      print(dict(get_balances([])), list_debtors({}))
    expected: |
      {} []
