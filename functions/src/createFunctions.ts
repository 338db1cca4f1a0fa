import { FUNCTIONS_REGION } from '@/domain/requests';
import { type DocumentOptions, onDocumentWritten } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { answerInvitation } from './callables/answerInvitation';
import type { CallableHandler } from './callables/calls';
import { getCompanyByCode } from './callables/getCompanyByCode';
import { reportNoShow } from './callables/reportNoShow';
import { requestAbsence } from './callables/requestAbsence';
import { saveSignature } from './callables/saveSignature';
import { submitTimeEntry } from './callables/submitTimeEntry';
import type { Dependencies } from './dependencies';
import { handleAbsenceWrite } from './triggers/handleAbsenceWrite';
import { handleAssignmentWrite } from './triggers/handleAssignmentWrite';
import { handleJobWrite } from './triggers/handleJobWrite';
import { handleRevisionWrite } from './triggers/handleRevisionWrite';
import { handleStatusEventWrite } from './triggers/handleStatusEventWrite';
import { handleWorkerWrite } from './triggers/handleWorkerWrite';
import type { TriggerHandler } from './triggers/writeEvents';

type Secrets = NonNullable<DocumentOptions['secrets']>;
type DeployedFunction = ReturnType<typeof onCall> | ReturnType<typeof onDocumentWritten<string>>;

interface FunctionsOptions extends Dependencies {
  /** Bound only to the triggers that send pushes. */
  pushSecrets: Secrets;
}

/** Returns every Cloud Function, keyed by its deployed name. */
export function createFunctions(options: FunctionsOptions): Record<string, DeployedFunction> {
  const { pushSecrets, ...dependencies } = options;

  function createCallable(handler: CallableHandler): DeployedFunction {
    return onCall<unknown>({ region: FUNCTIONS_REGION }, (call) => handler(dependencies, call));
  }

  function createTrigger(
    document: string,
    handler: TriggerHandler,
    secrets: Secrets = [],
  ): DeployedFunction {
    const triggerOptions = { document, region: FUNCTIONS_REGION, retry: true, secrets };
    return onDocumentWritten(triggerOptions, async ({ id, data }) => {
      if (!data) return;
      await handler(dependencies, { eventId: id, before: data.before, after: data.after });
    });
  }

  return {
    getCompanyByCode: createCallable(getCompanyByCode),
    answerInvitation: createCallable(answerInvitation),
    submitTimeEntry: createCallable(submitTimeEntry),
    requestAbsence: createCallable(requestAbsence),
    reportNoShow: createCallable(reportNoShow),
    saveSignature: createCallable(saveSignature),

    onWorkerWritten: createTrigger('workers/{workerId}', handleWorkerWrite),
    onJobWritten: createTrigger('jobs/{jobId}', handleJobWrite, pushSecrets),
    onAssignmentWritten: createTrigger(
      'assignments/{assignmentId}',
      handleAssignmentWrite,
      pushSecrets,
    ),
    onStatusEventWritten: createTrigger('statusEvents/{requestId}', handleStatusEventWrite),
    onRevisionWritten: createTrigger(
      'timeEntries/{assignmentId}/revisions/{requestId}',
      handleRevisionWrite,
      pushSecrets,
    ),
    onAbsenceWritten: createTrigger('absences/{requestId}', handleAbsenceWrite, pushSecrets),
  };
}
