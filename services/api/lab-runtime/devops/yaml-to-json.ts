import { readFileSync } from 'node:fs';
import { parseAllDocuments } from 'yaml';

const fileName = process.argv[2];

for (const yamlDocument of parseAllDocuments(readFileSync(fileName, 'utf8'), { merge: true })) {
  if (yamlDocument.errors.length > 0) {
    console.error(`${fileName}: ${yamlDocument.errors[0].message.split(':\n')[0]}`);
    process.exit(1);
  }
  console.log(JSON.stringify(yamlDocument.toJS()));
}
