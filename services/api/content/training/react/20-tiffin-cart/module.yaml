title: "Project: tiffin cart"
minutes: 75
skills: [React]
fileName: Cart.jsx
hints:
  - "Store the cart as an object keyed by dish id, where each entry holds `price` and `quantity`."
  - "Give `{ cart, dispatch }` to the context in `CartProvider`."
  - "In `CartTotal`, loop over `Object.values(cart)` to derive both the count and the amount."
checks:
  - name: "Totals two idlis and a dosa"
    code: |
      render(
        <CartProvider>
          <DishRow dish={{ id: 'idli', price: 40 }} />
          <DishRow dish={{ id: 'dosa', price: 60 }} />
          <DishRow dish={{ id: 'idli', price: 40 }} />
          <CartTotal />
        </CartProvider>,
      );
      const clickRows = (name, ...indexes) => indexes.forEach((index) => fireEvent.click(screen.getAllByText(name)[index]));
      const printTotal = () => console.log(document.querySelector('p').textContent);
      clickRows('Add', 0, 0, 1);
      printTotal();
    expected: |
      Items: 3, total: ₹140
  - name: "Keeps two rows for one dish in step"
    code: |
      render(
        <CartProvider>
          <DishRow dish={{ id: 'idli', price: 40 }} />
          <DishRow dish={{ id: 'dosa', price: 60 }} />
          <DishRow dish={{ id: 'idli', price: 40 }} />
          <CartTotal />
        </CartProvider>,
      );
      const clickRows = (name, ...indexes) => indexes.forEach((index) => fireEvent.click(screen.getAllByText(name)[index]));
      const printTotal = () => console.log(document.querySelector('p').textContent);
      clickRows('Add', 0, 2);
      console.log([...document.querySelectorAll('span')].map((span) => span.textContent).join(', '));
    expected: |
      2, 0, 2
  - name: "Removes one portion at a time"
    code: |
      render(
        <CartProvider>
          <DishRow dish={{ id: 'idli', price: 40 }} />
          <DishRow dish={{ id: 'dosa', price: 60 }} />
          <DishRow dish={{ id: 'idli', price: 40 }} />
          <CartTotal />
        </CartProvider>,
      );
      const clickRows = (name, ...indexes) => indexes.forEach((index) => fireEvent.click(screen.getAllByText(name)[index]));
      const printTotal = () => console.log(document.querySelector('p').textContent);
      clickRows('Add', 1, 1);
      clickRows('Remove', 1);
      printTotal();
    expected: |
      Items: 1, total: ₹60
  - name: "Never goes below zero"
    code: |
      render(
        <CartProvider>
          <DishRow dish={{ id: 'idli', price: 40 }} />
          <DishRow dish={{ id: 'dosa', price: 60 }} />
          <DishRow dish={{ id: 'idli', price: 40 }} />
          <CartTotal />
        </CartProvider>,
      );
      const clickRows = (name, ...indexes) => indexes.forEach((index) => fireEvent.click(screen.getAllByText(name)[index]));
      const printTotal = () => console.log(document.querySelector('p').textContent);
      clickRows('Remove', 0, 0);
      clickRows('Add', 0);
      printTotal();
    expected: |
      Items: 1, total: ₹40
