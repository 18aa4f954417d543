title: "Calling REST APIs"
minutes: 40
skills: [JavaScript, REST APIs]
fileName: api.js
hints:
  - "Put `encodeURIComponent(city)` after `/api/jobs?city=`."
  - "After each `await fetch(...)`, throw when `response.ok` is false. Both functions can share one helper."
  - "A POST needs `method`, a `Content-Type` header and `body: JSON.stringify({ jobId })`."
checks:
  - name: "Returns the jobs from the response"
    code: |
      globalThis.fetch = async () => ({ ok: true, status: 200, json: async () => [{ title: 'Trainee' }] });
      console.log(JSON.stringify(await fetchJobs('Pune')));
    expected: |
      [{"title":"Trainee"}]
  - name: "Encodes the city in the address"
    code: |
      globalThis.fetch = async (url) => {
        const [path, query] = String(url).split('?');
        console.log(path, new URLSearchParams(query).get('city'));
        return { ok: true, status: 200, json: async () => [] };
      };
      await fetchJobs('Hubballi & Dharwad');
    expected: |
      /api/jobs Hubballi & Dharwad
  - name: "Posts the application as JSON"
    code: |
      globalThis.fetch = async (url, options = {}) => {
        console.log(options.method?.toUpperCase(), url, new Headers(options.headers).get('content-type'), String(options.body));
        return { ok: true, status: 201, json: async () => ({ id: 91 }) };
      };
      console.log(JSON.stringify(await createApplication(7)));
    expected: |
      POST /api/applications application/json {"jobId":7}
      {"id":91}
  - name: "Throws for an error status"
    code: |
      const printError = (error) => console.log(error.message);
      globalThis.fetch = async () => ({ ok: false, status: 503, json: async () => ({}) });
      await fetchJobs('Pune').catch(printError);
      globalThis.fetch = async () => ({ ok: false, status: 409, json: async () => ({}) });
      await createApplication(7).catch(printError);
    expected: |
      HTTP 503
      HTTP 409
