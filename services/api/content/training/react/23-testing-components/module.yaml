title: "Testing components"
minutes: 45
skills: [React, Unit Testing]
fileName: coupon.test.jsx
hints:
  - "Find the input with `screen.getByLabelText('Coupon')`, and type with `fireEvent.change`."
  - "`screen.getByText('Pay ₹500')` throws when that text is missing, so it works as an assertion."
  - "Check the price at the start, after a wrong code, after the right code and after a second click."
checks:
  - name: "Accepts the correct component"
    code: |
      const runTest = (getNextPrice) => {
        function CouponBox() {
          const [code, setCode] = React.useState('');
          const [price, setPrice] = React.useState(500);
          return (
            <div>
              <label>Coupon<input value={code} onChange={(event) => setCode(event.target.value)} /></label>
              <button onClick={() => setPrice(getNextPrice(code, price))}>Apply</button>
              <p>Pay ₹{price}</p>
            </div>
          );
        }
        try {
          testCoupon(CouponBox, { render, screen, fireEvent });
          console.log('Your test finished');
        } catch {
          console.log('Your test threw an error');
        }
      };
      runTest((code, price) => (code === 'DIWALI' ? 400 : price));
    expected: |
      Your test finished
  - name: "Catches a coupon that does nothing"
    code: |
      const runTest = (getNextPrice) => {
        function CouponBox() {
          const [code, setCode] = React.useState('');
          const [price, setPrice] = React.useState(500);
          return (
            <div>
              <label>Coupon<input value={code} onChange={(event) => setCode(event.target.value)} /></label>
              <button onClick={() => setPrice(getNextPrice(code, price))}>Apply</button>
              <p>Pay ₹{price}</p>
            </div>
          );
        }
        try {
          testCoupon(CouponBox, { render, screen, fireEvent });
          console.log('Your test finished');
        } catch {
          console.log('Your test threw an error');
        }
      };
      runTest((code, price) => price);
    expected: |
      Your test threw an error
  - name: "Catches a discount for any code"
    code: |
      const runTest = (getNextPrice) => {
        function CouponBox() {
          const [code, setCode] = React.useState('');
          const [price, setPrice] = React.useState(500);
          return (
            <div>
              <label>Coupon<input value={code} onChange={(event) => setCode(event.target.value)} /></label>
              <button onClick={() => setPrice(getNextPrice(code, price))}>Apply</button>
              <p>Pay ₹{price}</p>
            </div>
          );
        }
        try {
          testCoupon(CouponBox, { render, screen, fireEvent });
          console.log('Your test finished');
        } catch {
          console.log('Your test threw an error');
        }
      };
      runTest(() => 400);
    expected: |
      Your test threw an error
  - name: "Catches a discount applied twice"
    code: |
      const runTest = (getNextPrice) => {
        function CouponBox() {
          const [code, setCode] = React.useState('');
          const [price, setPrice] = React.useState(500);
          return (
            <div>
              <label>Coupon<input value={code} onChange={(event) => setCode(event.target.value)} /></label>
              <button onClick={() => setPrice(getNextPrice(code, price))}>Apply</button>
              <p>Pay ₹{price}</p>
            </div>
          );
        }
        try {
          testCoupon(CouponBox, { render, screen, fireEvent });
          console.log('Your test finished');
        } catch {
          console.log('Your test threw an error');
        }
      };
      runTest((code, price) => (code === 'DIWALI' ? price - 100 : price));
    expected: |
      Your test threw an error
