import type { FieldsOf, Table } from '../src/domain/records';
import { getClassId, tableSchemas } from '../src/domain/records';
import type { RecordChange } from '../src/domain/records/changes';
import { NATURAL_KEY_FIELDS, type DeriveId } from '../src/domain/records/ids';
import type { Ports } from '../src/ports';
import { PermissionDeniedError } from '../src/ports/libraryPorts';
import type { AppStore } from '../src/store';
import { addFileMaterial } from '../src/store/materials';
import { createEditContext, saveChanges } from '../src/store/records/thunks';
import {
  completeSignIn,
  lockApp,
  recoverAccount,
  selectAccount,
  selectSessionPhase,
  sendSignInLink,
  setAutoLockMinutes,
  setUpAccount,
  unlockByPin,
  type SessionPhase,
} from '../src/store/session';
import type { DataSession } from '../src/sync/dataSession';
import { fetchLatestEmailLink } from './emailLinks';
import { SERVER_PORTS } from './emulatorClient';
import { generateSample, type SampleOptions } from './sample';
import { SAMPLE_WORKSHEET } from './sample/worksheet';
import type { Teacher } from './sampleTeacher';

export type RecordsByTable = { [T in Table]?: (FieldsOf<T> & { id: string })[] };

const PHASE_TIMEOUT_MS = 60_000;

/** Returns the id that the app derives for `record`, or else the id that `record` has. */
function resolveRecordId(
  deriveId: DeriveId,
  table: Table,
  record: Record<string, unknown>,
): string {
  const keyFieldsByTable: Partial<Record<Table, string[]>> = NATURAL_KEY_FIELDS;
  const keyValues = keyFieldsByTable[table]?.map((field) => record[field]);
  return keyValues?.every((value) => value !== null && value !== undefined)
    ? deriveId(table, ...keyValues.map(String))
    : String(record.id);
}

/** Signs in and writes records through the app's own thunks, for the dev bar, tests and benchmarks. */
export class AppDriver {
  constructor(
    readonly store: AppStore,
    readonly ports: Ports,
  ) {}

  /** Signs in by e-mail link and unlocks. Resolves with whether the account is new. */
  async signIn(teacher: Teacher): Promise<boolean> {
    const { dispatch } = this.store;
    await this.waitForPhase('signedOut');
    await dispatch(sendSignInLink(teacher.email, 'en'));
    await dispatch(completeSignIn(await fetchLatestEmailLink(SERVER_PORTS, teacher.email)));
    const phase = await this.waitForPhase('settingUp', 'enrolling', 'locked');
    if (phase === 'settingUp') return dispatch(setUpAccount(teacher));
    await dispatch(phase === 'enrolling' ? recoverAccount(teacher) : unlockByPin(teacher.pin));
    return false;
  }

  async unlock(pin: string): Promise<void> {
    await this.waitForPhase('locked');
    await this.store.dispatch(unlockByPin(pin));
  }

  lock(): void {
    this.store.dispatch(lockApp());
  }

  disableAutoLock(): Promise<void> {
    return this.store.dispatch(setAutoLockMinutes(null));
  }

  /** A browser never denies its file chooser, so this stands in for a phone's refusal. */
  denyCamera(): void {
    this.ports.camera.takePhoto = () => Promise.reject(new PermissionDeniedError('camera'));
  }

  getUid(): string | undefined {
    return selectAccount(this.store.getState())?.uid;
  }

  getDataSession(): DataSession {
    return this.store.dispatch((_dispatch, _getState, { dataSession }) => dataSession.get());
  }

  async saveRecords(recordsByTable: RecordsByTable): Promise<void> {
    const { deriveId } = this.store.dispatch(createEditContext());
    const changes = (Object.keys(recordsByTable) as Table[]).flatMap((table) =>
      (recordsByTable[table] ?? []).map((record): RecordChange => ({
        table,
        id: resolveRecordId(deriveId, table, record),
        classId: getClassId(record),
        patch: tableSchemas[table].parse(record),
      })),
    );
    await this.store.dispatch(saveChanges(changes));
  }

  /** Resolves with the ids of the classes, those of the oldest year first. */
  async saveSample(options: SampleOptions): Promise<string[]> {
    const classIds: string[] = [];
    for (const changes of generateSample(this.store.dispatch(createEditContext()), options)) {
      await this.store.dispatch(saveChanges(changes));
      classIds.push(...changes.filter(({ table }) => table === 'classes').map(({ id }) => id));
    }
    return classIds;
  }

  async saveSampleWorksheet(): Promise<void> {
    const { bytes } = await this.ports.pdf.renderDocument(SAMPLE_WORKSHEET);
    await this.store.dispatch(
      addFileMaterial({
        name: `${SAMPLE_WORKSHEET.baseName}.pdf`,
        mimeType: 'application/pdf',
        sizeBytes: bytes.length,
        readBytes: async () => bytes,
      }),
    );
  }

  private waitForPhase(...phases: SessionPhase[]): Promise<SessionPhase> {
    return new Promise((resolve, reject) => {
      const getPhase = () => selectSessionPhase(this.store.getState());
      const checkPhase = (): void => {
        if (!phases.includes(getPhase())) return;
        clearTimeout(timer);
        unsubscribe();
        resolve(getPhase());
      };
      const timer = setTimeout(() => {
        unsubscribe();
        reject(new Error(`Expected phase ${phases.join(' or ')}, but it is ${getPhase()}.`));
      }, PHASE_TIMEOUT_MS);
      const unsubscribe = this.store.subscribe(checkPhase);
      checkPhase();
    });
  }
}

declare global {
  /** Set by the dev entry. */
  var appDriver: AppDriver;
}
