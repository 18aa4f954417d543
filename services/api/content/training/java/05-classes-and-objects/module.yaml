title: Classes and objects
minutes: 35
skills: [Java, Object-Oriented Programming]
fileName: MetroCard.java
hints:
  - Add a `private int balance` field and set it in the constructor.
  - In each action, return `false` early when a rule is broken. Change the balance afterwards.
checks:
  - name: Pays a fare up to the balance
    code: |
      var card = new MetroCard(100);
      System.out.println(card.payFare(101));
      System.out.println(card.payFare(100));
      System.out.println(card.getBalance());
    expected: |
      false
      true
      0
  - name: Adds money up to the limit
    code: |
      var card = new MetroCard(100);
      System.out.println(card.addMoney(2900));
      System.out.println(card.addMoney(1));
      System.out.println(card.getBalance());
    expected: |
      true
      false
      3000
  - name: Refuses zero and negative amounts
    code: |
      var card = new MetroCard(100);
      System.out.println(card.addMoney(-5) + " " + card.addMoney(0));
      System.out.println(card.payFare(-5) + " " + card.payFare(0));
      System.out.println(card.getBalance());
    expected: |
      false false
      false false
      100
  - name: Keeps cards independent
    code: |
      var card = new MetroCard(100);
      var otherCard = new MetroCard(500);
      card.payFare(40);
      System.out.println(card.getBalance() + " " + otherCard.getBalance());
    expected: |
      60 500
