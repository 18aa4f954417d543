title: "Objects and spread"
minutes: 35
skills: [JavaScript]
fileName: profile.js
hints:
  - "Spread the profile, then replace `address` with a spread copy of its own."
  - "`[...profile.skills, skill]` is a new array, and `includes` finds a duplicate."
  - "Use `profile.preferences?.noticeDays ?? 30`. The `||` operator would replace 0 too."
checks:
  - name: "Changes the city and keeps the rest"
    code: |
      const profile = { name: 'Irfan', address: { city: 'Nagpur', state: 'MH' }, skills: ['HTML'] };
      const { name, address } = setCity(profile, 'Pune');
      console.log(name, address.city, address.state);
    expected: |
      Irfan Pune MH
  - name: "Adds a skill only once"
    code: |
      const profile = { name: 'Irfan', address: { city: 'Nagpur', state: 'MH' }, skills: ['HTML'] };
      const updated = addSkill(addSkill(profile, 'CSS'), 'CSS');
      console.log(updated.name, updated.skills.join(', '));
    expected: |
      Irfan HTML, CSS
  - name: "Leaves the original profile unchanged"
    code: |
      const profile = { name: 'Irfan', address: { city: 'Nagpur', state: 'MH' }, skills: ['HTML'] };
      setCity(profile, 'Pune');
      addSkill(profile, 'CSS');
      console.log(profile.address.city, profile.skills.join(', '));
    expected: |
      Nagpur HTML
  - name: "Defaults to 30 days but keeps zero"
    code: |
      const profile = { name: 'Irfan', address: { city: 'Nagpur', state: 'MH' }, skills: ['HTML'] };
      console.log(getNoticeDays(profile), getNoticeDays({ preferences: {} }), getNoticeDays({ preferences: { noticeDays: 0 } }));
    expected: |
      30 30 0
