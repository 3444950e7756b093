import { readdirSync, readFileSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import ts from 'typescript';

const ROOT = resolve(__dirname, '../../..');
const read = (path) => readFileSync(join(ROOT, path), 'utf8');
const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, ...groups]) => groups);

const SWIFT_FILES = ['modules', 'targets']
  .flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true }).map((path) => join(folder, path)),
  )
  .filter((path) => path.endsWith('.swift'));
const SWIFT = SWIFT_FILES.map(read).join('\n');
const STRUCTS = new Map(
  matches(SWIFT, /^struct (\w+): (?:\w*[Cc]odable|ActivityAttributes).*\{([^]*?)^\}/gm),
);
const ENUMS = new Map(matches(SWIFT, /^enum (\w+): String.*\{([^]*?)^\}/gm));
const SCALARS = {
  String: 'string',
  Int: 'number',
  Double: 'number',
  Bool: 'boolean',
  Date: 'EpochMs',
  Void: 'void',
};

/** A Swift type, as TypeScript would write it. */
function translated(type) {
  if (type.endsWith('?')) return `${translated(type.slice(0, -1))} | null`;
  if (type.startsWith('[')) return `${translated(type.slice(1, -1))}[]`;
  if (!ENUMS.has(type)) return SCALARS[type] ?? type;
  return matches(ENUMS.get(type), /case (\w+)/g)
    .map(([name]) => `'${name}'`)
    .join(' | ');
}

/** An interface's members with their types as written, inherited ones included. */
function membersOf(name, source) {
  const { statements } = ts.createSourceFile('', source, ts.ScriptTarget.Latest, true);
  const { members, heritageClauses } = statements.find((each) => each.name?.text === name);
  const parents = heritageClauses?.[0].types ?? [];
  return Object.assign(
    Object.fromEntries(members.map((member) => [member.name.text, member.type.getText()])),
    ...parents.map((parent) => membersOf(parent.getText(), source)),
  );
}

test.each([...STRUCTS.keys()])('%s has the same fields in Swift and TypeScript', (name) => {
  const fields = matches(STRUCTS.get(name), /^ {2}(?:let|var) (\w+): (\S+)$/gm);

  const inSwift = Object.fromEntries(fields.map(([field, type]) => [field, translated(type)]));

  expect(inSwift).toEqual(
    membersOf(name, read('src/types/companions.ts') + read('src/types/race.ts')),
  );
});

test.each(['Glance', 'YardClockAttributes', 'WristUpdate', 'WorkoutOutline', 'WorkoutYard'])(
  'Swift decodes the message %s into its struct',
  (name) => {
    expect(STRUCTS.has(name)).toBe(true);
    expect(SWIFT).toContain(`decodeJson(${name}.self`);
  },
);

describe.each([
  ['race-activity', 'RaceActivity'],
  ['watch-link', 'WatchLink'],
  ['health-workout', 'HealthWorkout'],
])('the %s module', (folder, name) => {
  const swift = read(`modules/${folder}/ios/${name}Module.swift`);
  const typescript = read(`modules/${folder}/index.ts`);

  test('has the same name on both sides', () => {
    expect(swift).toContain(`Name("${name}")`);
    expect(typescript).toContain(`Module>('${name}')`);
  });

  test('has the same functions on both sides', () => {
    const functions = matches(swift, /(Async)?Function\("(\w+)"\) \{ \((.*)\).* -> (\w+) in/g);

    const inSwift = functions.map(([isAsync, functionName, parameters, result]) => {
      const returned = isAsync ? `Promise<${translated(result)}>` : translated(result);
      return [functionName, `(${parameters.replace(/(?<=: )\w+/g, translated)}) => ${returned}`];
    });

    expect(Object.fromEntries(inSwift)).toEqual(membersOf(`${name}Module`, typescript));
  });
});

test('the watch looks for an update under the key that the phone gives it', () => {
  const [[key]] = matches(read('modules/watch-link/ios/WristSender.swift'), /\["(\w+)": json\]/g);

  expect(read('targets/watch/PhoneLink.swift')).toContain(`envelope["${key}"]`);
});

test.each(['YardClockAttributes.swift', 'Glance.swift', 'FaceParts.swift', 'DecodeJson.swift'])(
  'every copy of %s is the same',
  (name) => {
    const [first, ...others] = SWIFT_FILES.filter((path) => basename(path) === name).map(read);

    expect(new Set(others)).toEqual(new Set([first]));
  },
);
