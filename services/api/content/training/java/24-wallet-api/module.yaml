title: "Project: wallet transfer API"
minutes: 90
skills: [Java, REST APIs, Multithreading]
fileName: WalletService.java
hints:
  - Keep a `Map<String, Transfer>` of completed keys, and look there first.
  - "`balances.merge(wallet, amount, Long::sum)` changes a balance. Use a negative amount for the sender."
  - In the controller, write one `catch` block for each exception type.
checks:
  - name: Moves money once, even on a retry
    code: |
      var balances = new TreeMap<>(Map.of("asha", 500L, "ravi", 100L));
      var api = new Controller(new WalletService(balances));
      System.out.println(api.postTransfer("k1", new Transfer("asha", "ravi", 500)));
      System.out.println(api.postTransfer("k1", new Transfer("asha", "ravi", 500)));
      System.out.println(balances);
    expected: |
      201
      200
      {asha=0, ravi=600}
  - name: Refuses a key reused for another transfer
    code: |
      var balances = new TreeMap<>(Map.of("asha", 500L, "ravi", 100L));
      var api = new Controller(new WalletService(balances));
      api.postTransfer("k1", new Transfer("asha", "ravi", 50));
      System.out.println(api.postTransfer("k1", new Transfer("asha", "ravi", 60)));
      System.out.println(balances);
    expected: |
      409
      {asha=450, ravi=150}
  - name: Refuses invalid transfers
    code: |
      var balances = new TreeMap<>(Map.of("asha", 500L, "ravi", 100L));
      var api = new Controller(new WalletService(balances));
      System.out.println(api.postTransfer("k1", new Transfer("asha", "ravi", 0)));
      System.out.println(api.postTransfer("k2", new Transfer("asha", "asha", 10)));
    expected: |
      400
      400
  - name: Loses no money on an unknown wallet
    code: |
      var balances = new TreeMap<>(Map.of("asha", 500L, "ravi", 100L));
      var api = new Controller(new WalletService(balances));
      System.out.println(api.postTransfer("k1", new Transfer("asha", "zoya", 10)));
      System.out.println(api.postTransfer("k2", new Transfer("zoya", "asha", 10)));
      System.out.println(balances);
    expected: |
      404
      404
      {asha=500, ravi=100}
  - name: Lets a refused payment be tried again
    code: |
      var balances = new TreeMap<>(Map.of("asha", 500L, "ravi", 100L));
      var api = new Controller(new WalletService(balances));
      System.out.println(api.postTransfer("k1", new Transfer("ravi", "asha", 150)));
      api.postTransfer("k2", new Transfer("asha", "ravi", 50));
      System.out.println(api.postTransfer("k1", new Transfer("ravi", "asha", 150)));
      System.out.println(balances);
    expected: |
      409
      201
      {asha=600, ravi=0}
