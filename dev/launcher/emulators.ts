import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import firebaseConfig from '../../firebase.json';
import { LOOPBACK, portsFrom, PROJECT_ID } from '../addresses';
import { inProject } from './paths';
import { startServer } from './processes';
import { temporaryFolder } from './script';

interface EmulatorOptions {
  base: number;
  /** The address that the emulators which the app calls listen on. */
  host?: string;
  /** Without one, the Functions emulator does not start. */
  functionsFolder?: string;
  /** Without one, the data is thrown away. */
  dataFolder?: string;
}

/** What the functions log, and the emulators' own warnings. */
const LOGS_AND_WARNINGS = /^(>|⚠(?!.*(requested "node" version|outdated version|will drop support)))/;

function configFor({ base, host = LOOPBACK, functionsFolder }: EmulatorOptions, folder: string) {
  const ports = portsFrom(base);
  return {
    firestore: { rules: inProject(firebaseConfig.firestore.rules) },
    functions: functionsFolder && {
      source: path.relative(folder, functionsFolder),
      runtime: firebaseConfig.functions.runtime,
    },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK, port: ports.hub },
      logging: { host: LOOPBACK, port: ports.logging },
      eventarc: { host: LOOPBACK, port: ports.eventarc },
      tasks: { host: LOOPBACK, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

export async function startEmulators(options: EmulatorOptions): Promise<void> {
  const { functionsFolder, dataFolder } = options;
  // Firebase wants the functions below the folder that holds its config.
  const folder = functionsFolder ? path.dirname(functionsFolder) : await temporaryFolder();
  await writeFile(path.join(folder, 'firebase.json'), JSON.stringify(configFor(options, folder)));
  await startServer(
    {
      name: 'The Firebase emulators',
      program: 'firebase',
      args: [
        ...['emulators:start', '--non-interactive', '--project', PROJECT_ID],
        ...['--only', functionsFolder ? 'auth,firestore,functions' : 'auth,firestore'],
        ...(dataFolder ? ['--import', dataFolder, '--export-on-exit'] : []),
      ],
      cwd: folder,
      env: {
        // The CLI finds running emulators through a file there, named after the project alone.
        TMPDIR: folder,
        // Keeps the CLI from going online for news and updates.
        CI: 'true',
        JAVA_TOOL_OPTIONS: process.env.JAVA_TOOL_OPTIONS ?? '-Xms64m -Xmx1500m -XX:+UseSerialGC',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        // Each simultaneous call takes a process of its own.
        FUNCTIONS_EMULATOR_PARALLEL: '6',
      },
    },
    /All emulators ready/,
    LOGS_AND_WARNINGS,
  );
}
