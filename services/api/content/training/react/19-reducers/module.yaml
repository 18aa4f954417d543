title: "Reducers"
minutes: 40
skills: [React]
fileName: seats.js
hints:
  - "Use `switch (action.type)`, with a `default` that returns the state."
  - "Return the state untouched at the top when `state.isConfirmed` is true."
  - "For `toggled`, handle removal before the limit, so that a full selection can still be changed."
checks:
  - name: "Selects and deselects seats"
    code: |
      const initialState = { seats: [], isConfirmed: false };
      const toggleSeats = (...seats) => seats.map((seat) => ({ type: 'toggled', seat }));
      const printState = (state) => console.log(`[${state.seats.join(', ')}] confirmed: ${state.isConfirmed}`);
      const applyActions = (actions) => actions.reduce((state, action) => seatReducer(state, action), initialState);
      printState(applyActions(toggleSeats('L1', 'L2', 'L1')));
    expected: |
      [L2] confirmed: false
  - name: "Refuses a fourth seat but allows a swap"
    code: |
      const initialState = { seats: [], isConfirmed: false };
      const toggleSeats = (...seats) => seats.map((seat) => ({ type: 'toggled', seat }));
      const printState = (state) => console.log(`[${state.seats.join(', ')}] confirmed: ${state.isConfirmed}`);
      const applyActions = (actions) => actions.reduce((state, action) => seatReducer(state, action), initialState);
      printState(applyActions(toggleSeats('L1', 'L2', 'L3', 'U1', 'L2', 'U2')));
    expected: |
      [L1, L3, U2] confirmed: false
  - name: "Ignores an empty confirmation and unknown actions"
    code: |
      const initialState = { seats: [], isConfirmed: false };
      const toggleSeats = (...seats) => seats.map((seat) => ({ type: 'toggled', seat }));
      const printState = (state) => console.log(`[${state.seats.join(', ')}] confirmed: ${state.isConfirmed}`);
      const applyActions = (actions) => actions.reduce((state, action) => seatReducer(state, action), initialState);
      printState(applyActions([{ type: 'confirmed' }, { type: 'scrolled' }]));
    expected: |
      [] confirmed: false
  - name: "Locks the seats after confirmation"
    code: |
      const initialState = { seats: [], isConfirmed: false };
      const toggleSeats = (...seats) => seats.map((seat) => ({ type: 'toggled', seat }));
      const printState = (state) => console.log(`[${state.seats.join(', ')}] confirmed: ${state.isConfirmed}`);
      const applyActions = (actions) => actions.reduce((state, action) => seatReducer(state, action), initialState);
      printState(applyActions([...toggleSeats('L1'), { type: 'confirmed' }, ...toggleSeats('L1', 'L2')]));
    expected: |
      [L1] confirmed: true
  - name: "Does not mutate the previous state"
    code: |
      const initialState = { seats: [], isConfirmed: false };
      const toggleSeats = (...seats) => seats.map((seat) => ({ type: 'toggled', seat }));
      const printState = (state) => console.log(`[${state.seats.join(', ')}] confirmed: ${state.isConfirmed}`);
      const applyActions = (actions) => actions.reduce((state, action) => seatReducer(state, action), initialState);
      const previousState = { seats: ['L1'], isConfirmed: false };
      for (const action of [...toggleSeats('L2', 'L1'), { type: 'confirmed' }]) seatReducer(previousState, action);
      printState(previousState);
    expected: |
      [L1] confirmed: false
