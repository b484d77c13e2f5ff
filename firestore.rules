rules_version = '2';

// The record validators mirror the schemas in src/models. A path without a match is closed, and
// only the Admin SDK and the console can write where no write is allowed.
service cloud.firestore {
  match /databases/{database}/documents {

    // Access

    function isSignedIn() {
      return request.auth != null;
    }

    function isOwner(uid) {
      return isSignedIn() && request.auth.uid == uid;
    }

    // An ID token outlives its user by up to an hour.
    function isActiveAccount(uid) {
      return !exists(/databases/$(database)/documents/deletedAccounts/$(uid));
    }

    function hasPro() {
      let entitlement = get(/databases/$(database)/documents/entitlements/$(request.auth.uid)).data;
      return entitlement.pro == true && entitlement.expiresAt > request.time;
    }

    // Values. `data.get(key, default)` with a valid default checks an optional field.

    function hasOnlyKeys(data, keys) {
      return data.keys().hasOnly(keys);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isId(value) {
      return isText(value, 128) && value != '';
    }

    function isName(value) {
      return isText(value, 120) && value != '';
    }

    function isDate(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    function isCount(value) {
      return value is int && value >= 0;
    }

    function isIntBetween(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isNumberBetween(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isList(value, maxSize) {
      return value is list && value.size() <= maxSize;
    }

    function isListOf(value, options) {
      return isList(value, options.size()) && value.hasOnly(options);
    }

    function isWeekdayList(value) {
      return isListOf(value, [0, 1, 2, 3, 4, 5, 6]);
    }

    function isEquipmentList(value) {
      return isListOf(value, ['dumbbell', 'barbell', 'kettlebell', 'band', 'bench', 'pullup_bar',
        'cable', 'machine', 'cardio_machine', 'jump_rope']);
    }

    function hasValidAmount(data) {
      return isIntBetween(data.get('reps', 0), 0, 1000)
        && isNumberBetween(data.get('seconds', 0), 0, 86400)
        && isNumberBetween(data.get('distanceMeters', 0), 0, 1000000)
        && isNumberBetween(data.get('weightKg', 0), 0, 1000);
    }

    function isTarget(data) {
      return hasOnlyKeys(data, ['sets', 'reps', 'seconds', 'distanceMeters', 'weightKg'])
        && isIntBetween(data.sets, 1, 50)
        && hasValidAmount(data);
    }

    // Rules have no loops and evaluate at most 1,000 expressions, so only the first set is checked.
    // The app validates every set of a task that it pulls.
    function isSetLogList(value) {
      return isList(value, 50) && (value.size() == 0 || (
        hasOnlyKeys(value[0], ['kind', 'reps', 'seconds', 'distanceMeters', 'weightKg'])
        && value[0].kind in ['working', 'warmup', 'drop', 'failure']
        && hasValidAmount(value[0])));
    }

    function isSchedule(data) {
      return hasOnlyKeys(data, ['weekdays', 'dates', 'startDate'])
        && isWeekdayList(data.weekdays)
        && isList(data.dates, 366)
        && data.dates.join('').matches('([0-9]{4}-[0-9]{2}-[0-9]{2})*')
        && isDate(data.startDate);
    }

    // Records

    function hasRecordKeys(data, keys) {
      return hasOnlyKeys(data, keys.concat(['id', 'updatedAt', 'deleted', 'syncedAt']));
    }

    function isProfile(data) {
      return hasRecordKeys(data, ['displayName', 'birthYear', 'sex', 'experience', 'equipment',
          'availableDays', 'sessionMinutes', 'unit', 'isQuiet', 'restSeconds', 'barWeightKg',
          'createdAt'])
        && isText(data.get('displayName', ''), 40)
        && isIntBetween(data.birthYear, 1900, 2200)
        && data.sex in ['f', 'm', 'other', 'unset']
        && data.experience in ['beginner', 'intermediate', 'advanced']
        && isEquipmentList(data.equipment)
        && isWeekdayList(data.availableDays)
        && isIntBetween(data.sessionMinutes, 10, 180)
        && data.unit in ['metric', 'imperial']
        && data.isQuiet is bool
        && isIntBetween(data.restSeconds, 0, 3600)
        && isNumberBetween(data.get('barWeightKg', 0), 0, 50)
        && isCount(data.createdAt);
    }

    function isGoal(data) {
      return hasRecordKeys(data, ['type', 'targetValue', 'targetDate', 'exerciseId', 'startDate',
          'active', 'achievedAt'])
        && data.type in ['strength', 'endurance', 'weight_loss', 'muscle', 'cardio', 'mobility']
        && isNumberBetween(data.get('targetValue', 0), 0, 1000000)
        && isDate(data.get('targetDate', data.startDate))
        && isText(data.get('exerciseId', ''), 128)
        && isDate(data.startDate)
        && data.active is bool
        && isCount(data.get('achievedAt', 0));
    }

    function isCustomExercise(data) {
      return hasRecordKeys(data, ['name', 'category', 'equipment', 'muscles', 'movementPattern',
          'instructions', 'metric', 'needsWeight', 'isAssisted', 'defaultSets', 'defaultReps',
          'defaultSeconds', 'defaultDistanceMeters', 'importId'])
        && isName(data.name)
        && data.category in ['strength', 'core', 'cardio', 'warmup', 'mobility']
        && isEquipmentList(data.equipment)
        && isListOf(data.muscles, ['chest', 'shoulders', 'triceps', 'biceps', 'forearms', 'lats',
          'upper_back', 'traps', 'lower_back', 'abs', 'obliques', 'glutes', 'quads', 'hamstrings',
          'adductors', 'hip_flexors', 'calves'])
        && isText(data.movementPattern, 40)
        && isText(data.instructions, 2000)
        && data.metric in ['reps', 'time', 'distance']
        && data.needsWeight is bool
        && data.get('isAssisted', false) is bool
        && isIntBetween(data.defaultSets, 1, 50)
        && isIntBetween(data.get('defaultReps', 1), 1, 1000)
        && isIntBetween(data.get('defaultSeconds', 1), 1, 86400)
        && isNumberBetween(data.get('defaultDistanceMeters', 1), 1, 1000000)
        && isText(data.get('importId', ''), 128);
    }

    function isWorkout(data) {
      return hasRecordKeys(data, ['name', 'source', 'routineId', 'programId', 'schedule'])
        && isName(data.name)
        && data.source in ['custom', 'library', 'program', 'ai']
        && isText(data.get('routineId', ''), 128)
        && isText(data.get('programId', ''), 128)
        && (!('schedule' in data) || isSchedule(data.schedule));
    }

    function isWorkoutTask(data) {
      return hasRecordKeys(data, ['workoutId', 'exerciseId', 'position', 'sets', 'reps', 'seconds',
          'distanceMeters', 'weightKg', 'restSeconds', 'supersetId', 'autoAdjust', 'loadFactor',
          'prescribedDate'])
        && isId(data.workoutId)
        && isId(data.exerciseId)
        && isCount(data.position)
        && isIntBetween(data.sets, 1, 50)
        && hasValidAmount(data)
        && isIntBetween(data.get('restSeconds', 0), 0, 3600)
        && isText(data.get('supersetId', ''), 128)
        && data.autoAdjust is bool
        && isNumberBetween(data.get('loadFactor', 1), 0.1, 1.5)
        && isDate(data.prescribedDate);
    }

    function isEnrollment(data) {
      return hasRecordKeys(data, ['programId', 'title', 'state', 'startDate', 'resumeDate',
          'trainingDays', 'sessionsPerWeek', 'workoutIndexes'])
        && isId(data.programId)
        && isName(data.title)
        && data.state in ['active', 'paused', 'completed', 'abandoned']
        && isDate(data.startDate)
        && isDate(data.get('resumeDate', data.startDate))
        && isWeekdayList(data.trainingDays)
        && isIntBetween(data.sessionsPerWeek, 1, 7)
        && isList(data.workoutIndexes, 364)
        && data.workoutIndexes.join('').matches('[0-9]+')
        && isText(data.workoutIndexes.join(''), 364 * 3);
    }

    function isDailyTask(data) {
      return hasRecordKeys(data, ['date', 'exerciseId', 'exerciseName', 'position', 'target',
          'isTargetEdited', 'progressionKey', 'status', 'setLogs', 'actualSets', 'actualReps',
          'actualSeconds', 'actualWeightKg', 'effort', 'note', 'startedAt', 'completedAt',
          'workoutId', 'workoutTaskId', 'workoutName', 'enrollmentId', 'sessionIndex', 'importId'])
        && isDate(data.date)
        && isId(data.exerciseId)
        && isName(data.exerciseName)
        && isCount(data.position)
        && isTarget(data.target)
        && data.isTargetEdited is bool
        && isText(data.get('progressionKey', ''), 256)
        && data.status in ['planned', 'done', 'skipped']
        && isSetLogList(data.setLogs)
        && isCount(data.get('actualSets', 0))
        && isCount(data.get('actualReps', 0))
        && data.get('actualSeconds', 0) >= 0
        && data.get('actualWeightKg', 0) >= 0
        && isIntBetween(data.get('effort', 1), 1, 5)
        && isText(data.get('note', ''), 2000)
        && isCount(data.get('startedAt', 0))
        && isCount(data.get('completedAt', 0))
        && isText(data.get('workoutId', ''), 128)
        && isText(data.get('workoutTaskId', ''), 128)
        && isText(data.get('workoutName', ''), 120)
        && isText(data.get('enrollmentId', ''), 128)
        && isCount(data.get('sessionIndex', 0))
        && isText(data.get('importId', ''), 128);
    }

    function isUserBadge(data) {
      return hasRecordKeys(data, ['earnedAt'])
        && data.id in ['first_task', 'streak_7', 'streak_30', 'tasks_100', 'program_completed']
        && isCount(data.earnedAt);
    }

    function isNotificationSlot(data) {
      return hasRecordKeys(data, ['weekday', 'time', 'enabled'])
        && isIntBetween(data.weekday, 0, 6)
        && data.time.matches('([01][0-9]|2[0-3]):[0-5][0-9]')
        && data.enabled is bool;
    }

    // A write counter for each synced collection.
    function isSyncState(data) {
      return hasOnlyKeys(data, ['syncedAt', 'profiles', 'goals', 'customExercises', 'workouts',
          'workoutTasks', 'enrollments', 'dailyTasks', 'userBadges', 'notificationSlots'])
        && data.syncedAt == request.time
        && isCount(data.get('profiles', 0))
        && isCount(data.get('goals', 0))
        && isCount(data.get('customExercises', 0))
        && isCount(data.get('workouts', 0))
        && isCount(data.get('workoutTasks', 0))
        && isCount(data.get('enrollments', 0))
        && isCount(data.get('dailyTasks', 0))
        && isCount(data.get('userBadges', 0))
        && isCount(data.get('notificationSlots', 0));
    }

    // Sync

    // The same order as `isNewerCopy` in src/db/mergeOrder.ts: a started task overrides an unstarted
    // copy, and otherwise the later `updatedAt` wins. The stored copy wins a tie.
    function isNewerCopy(data, stored) {
      return ('startedAt' in data) == ('startedAt' in stored)
        ? data.updatedAt > stored.updatedAt
        : 'startedAt' in data;
    }

    // A timestamp over 24 hours ahead is refused, so that a wrong clock cannot win indefinitely.
    function canWriteRecord(uid, id) {
      let data = request.resource.data;
      return isOwner(uid)
        && data.id == id
        && isId(id)
        && data.syncedAt == request.time
        && data.deleted is bool
        && isIntBetween(data.updatedAt, 0, request.time.toMillis() + 86400000)
        && (resource == null ? isActiveAccount(uid) : isNewerCopy(data, resource.data));
    }

    function isUnchanged(key) {
      return resource == null || request.resource.data[key] == resource.data[key];
    }

    // Paths. No client can delete a document: a deleted record is a tombstone.

    match /users/{uid} {
      allow get: if isOwner(uid);
      allow create, update: if canWriteRecord(uid, uid) && isProfile(request.resource.data);

      match /{collection}/{id} {
        allow read: if isOwner(uid) && collection in ['goals', 'customExercises', 'workouts',
          'workoutTasks', 'enrollments', 'dailyTasks', 'userBadges', 'notificationSlots',
          'syncState', 'chatMessages', 'programs', 'usage'];
      }

      match /goals/{id} {
        allow create, update: if canWriteRecord(uid, id) && isGoal(request.resource.data);
      }

      match /customExercises/{id} {
        allow create, update: if canWriteRecord(uid, id) && isCustomExercise(request.resource.data);
      }

      match /workouts/{id} {
        allow create, update: if canWriteRecord(uid, id) && isWorkout(request.resource.data);
      }

      match /workoutTasks/{id} {
        allow create, update: if canWriteRecord(uid, id) && isWorkoutTask(request.resource.data)
          && isUnchanged('workoutId');
      }

      match /enrollments/{id} {
        allow create, update: if canWriteRecord(uid, id) && isEnrollment(request.resource.data);
      }

      match /dailyTasks/{id} {
        allow create, update: if canWriteRecord(uid, id) && isDailyTask(request.resource.data)
          && isUnchanged('date');
      }

      match /userBadges/{id} {
        allow create, update: if canWriteRecord(uid, id) && isUserBadge(request.resource.data);
      }

      match /notificationSlots/{id} {
        allow create, update: if canWriteRecord(uid, id)
          && isNotificationSlot(request.resource.data);
      }

      match /syncState/latest {
        allow create, update: if isOwner(uid) && isSyncState(request.resource.data)
          && (resource != null || isActiveAccount(uid));
      }

      match /chatMessages/{id} {
        allow update: if isOwner(uid)
          && request.resource.data.diff(resource.data).affectedKeys()
            .hasOnly(['proposalStatus', 'isReported'])
          && request.resource.data.get('proposalStatus', 'pending')
            in ['pending', 'applied', 'dismissed']
          && request.resource.data.get('isReported', false) is bool;
      }
    }

    match /entitlements/{uid} {
      allow get: if isOwner(uid);
    }

    // Public, so that a phone whose token has expired can learn that it must wipe itself.
    match /deletedAccounts/{uid} {
      allow get: if true;
    }

    match /{catalog}/{id} {
      allow read: if isSignedIn() && catalog in ['exercises', 'routines', 'programs', 'badges'];
      allow read: if isSignedIn() && catalog in ['programPlans', 'articles']
        && (resource.data.isPro == false || hasPro());
    }
  }
}
