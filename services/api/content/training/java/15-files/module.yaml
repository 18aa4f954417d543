title: Reading and writing files
minutes: 40
skills: [Java]
fileName: Logs.java
hints:
  - Filter with `startsWith("ERROR ")`, then drop the prefix with `substring(6)`.
  - Collect the messages first. Then create the directory and call `Files.write`.
checks:
  - name: Writes the messages into a new directory
    code: |
      var directory = Files.createTempDirectory(Path.of("."), "logs");
      var input = directory.resolve("app.log");
      var output = directory.resolve("reports/today/errors.txt");
      Files.write(input, List.of("ERROR bank timeout", "INFO no ERROR seen", "", "ERRORS 2", "ERROR disk full"));
      System.out.println(Logs.exportErrors(input, output));
      System.out.println(Files.readAllLines(output));
    expected: |
      2
      [bank timeout, disk full]
  - name: Replaces an earlier report
    code: |
      var directory = Files.createTempDirectory(Path.of("."), "logs");
      var input = directory.resolve("app.log");
      var output = Files.writeString(directory.resolve("errors.txt"), "old");
      Files.write(input, List.of("INFO started"));
      System.out.println(Logs.exportErrors(input, output));
      System.out.println(Files.readAllLines(output));
    expected: |
      0
      []
  - name: Keeps the report when the log is missing
    code: |
      var directory = Files.createTempDirectory(Path.of("."), "logs");
      var input = directory.resolve("app.log");
      var output = Files.writeString(directory.resolve("errors.txt"), "old");
      try {
        System.out.println(Logs.exportErrors(input, output));
      } catch (IOException error) {
        System.out.println("IOException");
      }
      System.out.println(Files.readString(output));
    expected: |
      IOException
      old
