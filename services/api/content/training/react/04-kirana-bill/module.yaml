title: "Project: kirana bill"
minutes: 60
skills: [JavaScript]
fileName: bill.js
hints:
  - "Destructure each item with defaults: `{ pricePaise, quantity = 1, gstPercent = 0 }`."
  - "Calculate the amount of a line, then add `Math.round(amount * gstPercent / 100)` to the tax."
  - "Decide the delivery charge last. An empty basket has none."
checks:
  - name: "Adds tax and delivery to a small order"
    code: |
      const printBill = (items) => {
        const { subtotal, tax, delivery, total } = createBill(items);
        console.log(`${subtotal} + ${tax} + ${delivery} = ${total}`);
      };
      printBill([{ pricePaise: 6000, quantity: 2, gstPercent: 5 }, { pricePaise: 2500 }]);
    expected: |
      14500 + 600 + 3000 = 18100
  - name: "Rounds the tax on each line"
    code: |
      const printBill = (items) => {
        const { subtotal, tax, delivery, total } = createBill(items);
        console.log(`${subtotal} + ${tax} + ${delivery} = ${total}`);
      };
      printBill([{ pricePaise: 1010, gstPercent: 5 }, { pricePaise: 1010, gstPercent: 5 }]);
    expected: |
      2020 + 102 + 3000 = 5122
  - name: "Delivers free at exactly ₹500"
    code: |
      const printBill = (items) => {
        const { subtotal, tax, delivery, total } = createBill(items);
        console.log(`${subtotal} + ${tax} + ${delivery} = ${total}`);
      };
      printBill([{ pricePaise: 25000, quantity: 2 }]);
    expected: |
      50000 + 0 + 0 = 50000
  - name: "Does not count tax towards free delivery"
    code: |
      const printBill = (items) => {
        const { subtotal, tax, delivery, total } = createBill(items);
        console.log(`${subtotal} + ${tax} + ${delivery} = ${total}`);
      };
      printBill([{ pricePaise: 49000, gstPercent: 5 }]);
    expected: |
      49000 + 2450 + 3000 = 54450
  - name: "Charges nothing for an empty basket"
    code: |
      const printBill = (items) => {
        const { subtotal, tax, delivery, total } = createBill(items);
        console.log(`${subtotal} + ${tax} + ${delivery} = ${total}`);
      };
      printBill([]);
    expected: |
      0 + 0 + 0 = 0
