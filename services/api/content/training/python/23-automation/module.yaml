title: Automating file chores
minutes: 45
skills: [Python]
fileName: organise.py
hints:
  - "`path.suffix[1:].lower() or \"other\"` gives the subdirectory's name."
  - Create the subdirectory only when you really move a file.
checks:
  - name: Moves files by extension
    code: |
      import tempfile
      from pathlib import Path
      directory = Path(tempfile.mkdtemp(dir="."))
      for name in ["CV.PDF", "bill.pdf", "notes"]:
          (directory / name).write_text("new")
      def list_paths():
          return sorted(str(path.relative_to(directory)) for path in directory.rglob("*"))
      print(organise_files(directory, False))
      print(list_paths())
    expected: |
      ['CV.PDF', 'bill.pdf', 'notes']
      ['other', 'other/notes', 'pdf', 'pdf/CV.PDF', 'pdf/bill.pdf']
  - name: Changes nothing in a dry run
    code: |
      import tempfile
      from pathlib import Path
      directory = Path(tempfile.mkdtemp(dir="."))
      for name in ["CV.PDF", "bill.pdf", "notes"]:
          (directory / name).write_text("new")
      def list_paths():
          return sorted(str(path.relative_to(directory)) for path in directory.rglob("*"))
      print(organise_files(directory, True))
      print(list_paths())
    expected: |
      ['CV.PDF', 'bill.pdf', 'notes']
      ['CV.PDF', 'bill.pdf', 'notes']
  - name: Never overwrites a file
    code: |
      import tempfile
      from pathlib import Path
      directory = Path(tempfile.mkdtemp(dir="."))
      for name in ["CV.PDF", "bill.pdf", "notes"]:
          (directory / name).write_text("new")
      def list_paths():
          return sorted(str(path.relative_to(directory)) for path in directory.rglob("*"))
      (directory / "pdf").mkdir()
      (directory / "pdf/bill.pdf").write_text("old")
      print(organise_files(directory, False))
      print((directory / "pdf/bill.pdf").read_text(), (directory / "bill.pdf").read_text())
    expected: |
      ['CV.PDF', 'notes']
      old new
  - name: Moves nothing on a second run
    code: |
      import tempfile
      from pathlib import Path
      directory = Path(tempfile.mkdtemp(dir="."))
      for name in ["CV.PDF", "bill.pdf", "notes"]:
          (directory / name).write_text("new")
      def list_paths():
          return sorted(str(path.relative_to(directory)) for path in directory.rglob("*"))
      organise_files(directory, False)
      print(organise_files(directory, False))
    expected: |
      []
