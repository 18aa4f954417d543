title: Interfaces and inheritance
minutes: 40
skills: [Java, Object-Oriented Programming]
fileName: Checkout.java
hints:
  - Override `getDiscount` in `CappedOffer`, using `Math.min` and `super`.
  - In `getPayable`, loop over the offers and keep the largest discount.
checks:
  - name: Gives the flat discount from 500
    code: |
      System.out.println(new FlatOffer().getDiscount(499));
      System.out.println(new FlatOffer().getDiscount(500));
    expected: |
      0
      100
  - name: Caps only the capped offer
    code: |
      System.out.println(new PercentOffer().getDiscount(2009));
      System.out.println(new CappedOffer().getDiscount(2009));
      System.out.println(new CappedOffer().getDiscount(800));
    expected: |
      200
      150
      80
  - name: Uses only the largest discount
    code: |
      Offer[] offers = {new FlatOffer(), new PercentOffer()};
      System.out.println(Checkout.getPayable(600, offers));
      System.out.println(Checkout.getPayable(3000, offers));
    expected: |
      500
      2700
  - name: Works with a new offer or none
    code: |
      System.out.println(Checkout.getPayable(400, new Offer[] {total -> 75}));
      System.out.println(Checkout.getPayable(400, new Offer[0]));
    expected: |
      325
      400
