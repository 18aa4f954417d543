title: Files and CSV
minutes: 45
skills: [Python]
fileName: sales.py
hints:
  - Read with `csv.DictReader` and the `utf-8-sig` encoding, adding to a dictionary of totals.
  - After the header, pass `sorted(totals.items())` to `writerows`.
checks:
  - name: Totals and sorts the branches
    code: |
      from pathlib import Path
      def print_totals(text):
          Path("sales.csv").write_text(text, encoding="utf-8")
          Path("totals.csv").write_text("old report\n")
          write_totals("sales.csv", "totals.csv")
          print(Path("totals.csv").read_text(encoding="utf-8-sig"))
      print_totals("branch,amount\nSurat,200\nIndore,50\n Surat ,25\n")
    expected: |
      branch,total
      Indore,50
      Surat,225
  - name: Handles commas and other columns
    code: |
      from pathlib import Path
      def print_totals(text):
          Path("sales.csv").write_text(text, encoding="utf-8")
          Path("totals.csv").write_text("old report\n")
          write_totals("sales.csv", "totals.csv")
          print(Path("totals.csv").read_text(encoding="utf-8-sig"))
      print_totals('amount,staff,branch\n90,Anu,"MG Road, Pune"\n')
    expected: |
      branch,total
      "MG Road, Pune",90
  - name: Reads a file saved by a spreadsheet
    code: |
      from pathlib import Path
      def print_totals(text):
          Path("sales.csv").write_text(text, encoding="utf-8")
          Path("totals.csv").write_text("old report\n")
          write_totals("sales.csv", "totals.csv")
          print(Path("totals.csv").read_text(encoding="utf-8-sig"))
      print_totals("\ufeffbranch,amount\r\nKochi,70\r\n")
    expected: |
      branch,total
      Kochi,70
  - name: Writes only the header when there are no sales
    code: |
      from pathlib import Path
      def print_totals(text):
          Path("sales.csv").write_text(text, encoding="utf-8")
          Path("totals.csv").write_text("old report\n")
          write_totals("sales.csv", "totals.csv")
          print(Path("totals.csv").read_text(encoding="utf-8-sig"))
      print_totals("branch,amount\n")
    expected: |
      branch,total
