import { readFileSync } from 'node:fs';
import { DockerfileParser, type Instruction } from 'dockerfile-ast';

const LEADING_FLAGS_PATTERN = /^(?:--\S+\s*)*/;

function describeInstruction(instruction: Instruction): { instruction: string; flags: string[]; arguments: string } {
  // The parser separates flags only for the instructions that it knows to take them.
  const text = instruction.getTextContent().slice(instruction.getInstruction().length);
  const joinedText = text
    .replaceAll(/^[ \t]*#.*\n/gm, '')
    .replaceAll(/[ \t]*\\[ \t]*\n\s*/g, ' ')
    .trim();
  const flagText = LEADING_FLAGS_PATTERN.exec(joinedText)?.[0] ?? '';
  return {
    instruction: instruction.getKeyword(),
    flags: flagText.match(/\S+/g) ?? [],
    arguments: joinedText.slice(flagText.length),
  };
}

const dockerfile = DockerfileParser.parse(readFileSync(process.argv[2], 'utf8'));
console.log(JSON.stringify(dockerfile.getInstructions().map(describeInstruction)));
