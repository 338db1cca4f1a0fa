rules_version = '2';

// Anything that is not allowed here is denied. The functions and the dispatch tool use the
// Admin SDK, to which rules do not apply.
service cloud.firestore {
  match /databases/{database}/documents {
    function getAssignment(assignmentId) {
      return get(/databases/$(database)/documents/assignments/$(assignmentId)).data;
    }

    function getOwnAssignment(jobId) {
      return getAssignment(jobId + '_' + request.auth.uid);
    }

    // Reads the worker document, not a token claim, so that deactivation takes effect at once.
    function isActiveWorkerOf(companyId) {
      let worker = get(/databases/$(database)/documents/workers/$(request.auth.uid)).data;
      return request.auth != null && worker.active == true && worker.companyId == companyId;
    }

    function isOwnerOf(data) {
      return isActiveWorkerOf(data.companyId) && data.workerId == request.auth.uid;
    }

    function isTeamLeadFor(data) {
      let assignment = getOwnAssignment(data.jobId);
      return isActiveWorkerOf(data.companyId)
        && assignment.companyId == data.companyId
        && assignment.isTeamLead == true
        && assignment.answer in ['pending', 'accepted'];
    }

    // Mirrors isConfirmedTeamLead in domain/assignments.ts.
    function isConfirmedTeamLeadFor(data) {
      let assignment = getOwnAssignment(data.jobId);
      return isTeamLeadFor(data) && assignment.answer == 'accepted' && assignment.state != 'noShow';
    }

    // Mirrors wasAccepted in domain/assignments.ts.
    function wasAccepted(assignment) {
      return assignment.answer == 'accepted'
        || (assignment.answer == 'withdrawn' && assignment.state != 'invited');
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isOptionalString(data, field, maxLength) {
      let value = data.get(field, null);
      return value == null || (value is string && value.size() <= maxLength);
    }

    function startsWithExistingDate(text) {
      let day = int(text[8:10]);
      return timestamp.date(int(text[0:4]), int(text[5:7]), day).day() == day;
    }

    // The toISOString() form, in which string order is chronological order.
    function isInstant(value) {
      let datePattern = '[12][0-9]{3}-(0[1-9]|1[0-2])-[0-9]{2}';
      let timePattern = '([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9][.][0-9]{3}';
      return value is string
        && value.matches(datePattern + 'T' + timePattern + 'Z')
        && startsWithExistingDate(value);
    }

    match /companies/{companyId} {
      allow get: if isActiveWorkerOf(companyId);
    }

    match /workers/{workerId} {
      function isOwnProfile() {
        return request.auth != null && request.auth.uid == workerId && resource.data.active == true;
      }

      allow get: if isOwnProfile();
      allow update: if isOwnProfile()
        && changesOnly(['pushToken', 'pushPlatform', 'locale'])
        && isOptionalString(request.resource.data, 'pushToken', 1024)
        && request.resource.data.get('pushPlatform', null) in ['ios', 'android', null]
        && isOptionalString(request.resource.data, 'locale', 100);
    }

    match /jobs/{jobId} {
      allow read: if isActiveWorkerOf(resource.data.companyId)
        && request.auth.uid in resource.data.workerIds;
    }

    match /assignments/{assignmentId} {
      allow read: if isOwnerOf(resource.data) || isTeamLeadFor(resource.data);
      allow update: if isOwnerOf(resource.data)
        && changesOnly(['lastSeenVersion'])
        && request.resource.data.lastSeenVersion is int
        && request.resource.data.lastSeenVersion >= 0;
    }

    match /statusEvents/{requestId} {
      function hasValidFields(event) {
        return event.keys().hasOnly(
            ['companyId', 'assignmentId', 'jobId', 'workerId', 'kind', 'at', 'createdBy', 'note'])
          && event.assignmentId == event.jobId + '_' + event.workerId
          && event.createdBy == event.workerId
          && event.kind in ['onTheWay', 'arrived', 'started', 'finished', 'problem']
          && isInstant(event.at)
          && isOptionalString(event, 'note', 2000);
      }

      function hasAcceptedAssignment(event) {
        let assignment = getAssignment(event.assignmentId);
        return assignment.companyId == event.companyId && wasAccepted(assignment);
      }

      allow read: if isOwnerOf(resource.data);
      allow create: if isOwnerOf(request.resource.data)
        && hasValidFields(request.resource.data)
        && hasAcceptedAssignment(request.resource.data);
      // The outbox repeats the write after a lost response.
      allow update: if isOwnerOf(resource.data) && request.resource.data == resource.data;
    }

    match /timeEntries/{assignmentId} {
      allow read: if isOwnerOf(resource.data) || isConfirmedTeamLeadFor(resource.data);
    }

    match /absences/{requestId} {
      allow read: if isOwnerOf(resource.data);
      allow update: if isOwnerOf(resource.data)
        && changesOnly(['state'])
        && resource.data.state in ['pending', 'cancelled']
        && request.resource.data.state == 'cancelled';
    }

    match /signatures/{requestId} {
      allow read: if isConfirmedTeamLeadFor(resource.data);
    }

    match /noShowReports/{requestId} {
      allow read: if isOwnerOf(resource.data) || isConfirmedTeamLeadFor(resource.data);
    }
  }
}
