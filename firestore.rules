rules_version = '2';

// A path that has no rule here (kitCodes, media, subscriptions, caches) is
// closed to clients. The record checks mirror the schemas in lib/domain/records.
// Reading a field that a document lacks is an error, which denies the request.
service cloud.firestore {
  match /databases/{database}/documents {

    // Users and roles

    function isSignedIn() {
      return request.auth != null
        && !exists(/databases/$(database)/documents/deletedAccounts/$(request.auth.uid));
    }

    function isOwner(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getProfile() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isSubscriber() {
      return isSignedIn()
        && getProfile().get('subExpiresAt', null) is int
        && getProfile().subExpiresAt > request.time.toMillis();
    }

    // An ID token outlives a revocation, so the stored role must agree with the claim.
    function isGuide() {
      return isSignedIn()
        && request.auth.token.get('guide', false) == true
        && getProfile().get('role', null) == 'guide';
    }

    // Field values

    function isIntBetween(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isNullOrBetween(value, min, max) {
      return value == null || (value >= min && value <= max);
    }

    function isInstant(value) {
      return value is int && value >= 0;
    }

    function isUtcOffset(value) {
      return isIntBetween(value, -720, 840);
    }

    function isId(value) {
      return value.matches('[\\w-]{1,128}');
    }

    function isName(value) {
      return value is string && value.trim() != '' && value.size() <= 80;
    }

    function isNote(value) {
      return value is string && value.size() <= 4000;
    }

    function isHookSize(value) {
      return isIntBetween(value, 1, 32);
    }

    function isColor(value) {
      return value in ['olive', 'green', 'brown', 'rust', 'tan', 'cream', 'yellow',
        'orange', 'red', 'pink', 'gray', 'black', 'blue'];
    }

    function listPresentations() {
      return ['dry', 'emerger_in_film', 'nymph_under_indicator', 'swung_soft_hackle', 'streamer'];
    }

    function listSpecimens() {
      return [
        {'insectId': 'mayfly', 'stage': 'nymph'},
        {'insectId': 'mayfly', 'stage': 'emerger'},
        {'insectId': 'mayfly', 'stage': 'dun'},
        {'insectId': 'mayfly', 'stage': 'spinner'},
        {'insectId': 'caddis', 'stage': 'larva'},
        {'insectId': 'caddis', 'stage': 'emerger'},
        {'insectId': 'caddis', 'stage': 'adult'},
        {'insectId': 'midge', 'stage': 'larva'},
        {'insectId': 'midge', 'stage': 'emerger'},
        {'insectId': 'midge', 'stage': 'adult'},
        {'insectId': 'stonefly', 'stage': 'nymph'},
        {'insectId': 'stonefly', 'stage': 'adult'},
        {'insectId': 'damselfly', 'stage': 'nymph'},
        {'insectId': 'damselfly', 'stage': 'adult'},
        {'insectId': 'dragonfly', 'stage': 'nymph'},
        {'insectId': 'dragonfly', 'stage': 'adult'},
        {'insectId': 'scud', 'stage': 'any'},
        {'insectId': 'sowbug', 'stage': 'any'},
        {'insectId': 'annelid', 'stage': 'any'},
        {'insectId': 'water_boatman', 'stage': 'any'},
        {'insectId': 'egg', 'stage': 'any'},
        {'insectId': 'ant', 'stage': 'any'},
        {'insectId': 'beetle', 'stage': 'any'},
        {'insectId': 'grasshopper', 'stage': 'any'}
      ];
    }

    function isSpecimen(insectId, stage) {
      return {'insectId': insectId, 'stage': stage} in listSpecimens();
    }

    // Field groups

    function hasOnlyFields(record, fields) {
      return record.keys().hasOnly(
        fields.concat(['id', 'userId', 'updatedAt', 'deletedAt', 'syncedAt']));
    }

    function hasValidPhoto(record) {
      return (record.photoRemoteKey == null || isId(record.photoRemoteKey))
        && (record.photoUri == null || record.photoUri.matches('photos/[\\w-]{1,128}\\.jpg'));
    }

    function hasValidPosition(record) {
      return isNullOrBetween(record.lat, -90, 90) && isNullOrBetween(record.lon, -180, 180);
    }

    function hasValidLocation(record) {
      return hasValidPosition(record)
        && (record.accuracyM == null || record.accuracyM >= 0)
        && (record.waterBodyId == null || isId(record.waterBodyId));
    }

    // Identifications, hatches and matches

    function isCandidateAt(candidates, index) {
      return candidates.size() <= index || (
        candidates[index].keys().hasOnly(['insectId', 'stage', 'confidence'])
        && isSpecimen(candidates[index].insectId, candidates[index].stage)
        && candidates[index].confidence >= 0
        && candidates[index].confidence <= 1);
    }

    function isIdentification(record) {
      return hasOnlyFields(record, ['photoUri', 'photoRemoteKey', 'method', 'candidates',
          'chosenInsectId', 'chosenStage', 'hookSize', 'color', 'createdAt', 'utcOffsetMinutes'])
        && hasValidPhoto(record)
        && record.method in ['photo', 'manual']
        && record.candidates is list
        && record.candidates.size() <= 3
        && isCandidateAt(record.candidates, 0)
        && isCandidateAt(record.candidates, 1)
        && isCandidateAt(record.candidates, 2)
        && isSpecimen(record.chosenInsectId, record.chosenStage)
        && (record.hookSize == null || isHookSize(record.hookSize))
        && (record.color == null || isColor(record.color))
        && isInstant(record.createdAt)
        && isUtcOffset(record.utcOffsetMinutes);
    }

    function isHatch(record) {
      return hasOnlyFields(record, ['lat', 'lon', 'accuracyM', 'waterBodyId', 'identificationId',
          'observedAt', 'utcOffsetMinutes', 'note'])
        && hasValidLocation(record)
        && isId(record.identificationId)
        && isInstant(record.observedAt)
        && isUtcOffset(record.utcOffsetMinutes)
        && isNote(record.note);
    }

    function isFlySnapshot(snapshot) {
      return snapshot.keys().hasOnly(['name', 'hookSize'])
        && isName(snapshot.name)
        && isHookSize(snapshot.hookSize);
    }

    function isMatchedFlyAt(record, index) {
      return (record.flyIds.size() <= index || isId(record.flyIds[index]))
        && (record.flySnapshots.size() <= index || isFlySnapshot(record.flySnapshots[index]));
    }

    function isMatch(record) {
      return hasOnlyFields(record, ['hatchId', 'riseType', 'presentation', 'flyIds',
          'flySnapshots', 'createdAt', 'utcOffsetMinutes'])
        && isId(record.hatchId)
        && record.riseType in ['none', 'subsurface', 'sipping', 'splashy', 'leaping']
        && record.presentation in listPresentations()
        && record.flyIds is list
        && record.flyIds.size() <= 5
        && record.flySnapshots is list
        && record.flySnapshots.size() <= 5
        && isMatchedFlyAt(record, 0)
        && isMatchedFlyAt(record, 1)
        && isMatchedFlyAt(record, 2)
        && isMatchedFlyAt(record, 3)
        && isMatchedFlyAt(record, 4)
        && isInstant(record.createdAt)
        && isUtcOffset(record.utcOffsetMinutes);
    }

    // Catches

    function listConditionFields() {
      return ['weather', 'airTempC', 'pressureHpa', 'pressureTrend', 'flowCfs', 'waterTempC',
        'moonPhase'];
    }

    function hasValidConditions(record) {
      return (record.weather == null || isName(record.weather))
        && isNullOrBetween(record.airTempC, -60, 60)
        && isNullOrBetween(record.pressureHpa, 870, 1085)
        && record.pressureTrend in [null, 'rising', 'steady', 'falling']
        && isNullOrBetween(record.flowCfs, -1000000, 5000000)
        && isNullOrBetween(record.waterTempC, -2, 35)
        && record.moonPhase in [null, 'new', 'waxing_crescent', 'first_quarter',
          'waxing_gibbous', 'full', 'waning_gibbous', 'last_quarter', 'waning_crescent'];
    }

    function isNullOrStation(station) {
      return station == null
        || (station.size() == 2 && isName(station.name) && station.distanceKm >= 0);
    }

    function isStationMap(stations) {
      return stations.keys().hasOnly(listConditionFields())
        && isNullOrStation(stations.get('weather', null))
        && isNullOrStation(stations.get('airTempC', null))
        && isNullOrStation(stations.get('pressureHpa', null))
        && isNullOrStation(stations.get('pressureTrend', null))
        && isNullOrStation(stations.get('flowCfs', null))
        && isNullOrStation(stations.get('waterTempC', null))
        && isNullOrStation(stations.get('moonPhase', null));
    }

    function isCatch(record) {
      return hasOnlyFields(record, listConditionFields().concat(['lat', 'lon', 'accuracyM',
          'waterBodyId', 'photoUri', 'photoRemoteKey', 'caughtAt', 'utcOffsetMinutes', 'species',
          'weightG', 'lengthMm', 'flyId', 'flyName', 'flyHookSize', 'presentation', 'note',
          'fieldSources', 'fieldStations']))
        && hasValidLocation(record)
        && hasValidPhoto(record)
        && hasValidConditions(record)
        && isInstant(record.caughtAt)
        && isUtcOffset(record.utcOffsetMinutes)
        && isName(record.species)
        && (record.weightG == null || isIntBetween(record.weightG, 10, 30000))
        && (record.lengthMm == null || isIntBetween(record.lengthMm, 50, 1500))
        && (record.flyId == null || isId(record.flyId))
        && (record.flyName == null || isName(record.flyName))
        && (record.flyHookSize == null || isHookSize(record.flyHookSize))
        && (record.presentation == null || record.presentation in listPresentations())
        && isNote(record.note)
        && record.fieldSources.keys().hasOnly(listConditionFields())
        && record.fieldSources.values().hasOnly(['auto', 'manual'])
        && isStationMap(record.fieldStations);
    }

    // Fly boxes and waters

    function isCustomFly(record) {
      return hasOnlyFields(record, ['name', 'type', 'hookSize', 'color', 'patternDescription',
          'presentation', 'presentationTypes', 'conditions', 'rigging', 'matchesInsect',
          'photoUri', 'photoRemoteKey', 'owner', 'patternId', 'illustrationId'])
        && hasValidPhoto(record)
        && isName(record.name)
        && record.type in ['nymph', 'dry', 'emerger', 'streamer', 'other']
        && isHookSize(record.hookSize)
        && isColor(record.color)
        && isNote(record.patternDescription)
        && isNote(record.presentation)
        && isNote(record.conditions)
        && isNote(record.rigging)
        && record.presentationTypes.hasOnly(listPresentations())
        && isIntBetween(record.presentationTypes.size(), 1, 5)
        && record.matchesInsect.hasOnly(listSpecimens())
        && record.matchesInsect.size() <= 24
        && record.owner == 'user'
        && (record.patternId == null || isId(record.patternId))
        && (record.illustrationId == null || isId(record.illustrationId));
    }

    function isCustomBox(record) {
      return hasOnlyFields(record, ['name', 'rowCount', 'columnCount', 'createdAt'])
        && isName(record.name)
        && isIntBetween(record.rowCount, 1, 26)
        && isIntBetween(record.columnCount, 1, 12)
        && isInstant(record.createdAt);
    }

    function isInventoryEntry(record) {
      return hasOnlyFields(record, ['boxId', 'row', 'col', 'flyId', 'count'])
        && isId(record.boxId)
        && record.row.matches('[A-Z]')
        && isIntBetween(record.col, 1, 12)
        && (record.flyId == null || isId(record.flyId))
        && isIntBetween(record.count, 0, 99);
    }

    function isWaterBody(record) {
      return hasOnlyFields(record, ['name', 'lat', 'lon', 'flowStationId', 'flowStationName'])
        && isName(record.name)
        && hasValidPosition(record)
        && (record.flowStationId == null || isId(record.flowStationId))
        && (record.flowStationName == null || isName(record.flowStationName));
    }

    // Every record

    function isRecordCollection(collection) {
      return collection in ['identifications', 'hatches', 'matches', 'catches', 'flies',
        'flyBoxes', 'flyInventory', 'waterBodies'];
    }

    function isLiveRecord(record, collection) {
      return (collection == 'catches' && isCatch(record))
        || (collection == 'identifications' && isIdentification(record))
        || (collection == 'hatches' && isHatch(record))
        || (collection == 'matches' && isMatch(record))
        || (collection == 'flies' && isCustomFly(record))
        || (collection == 'flyBoxes' && isCustomBox(record))
        || (collection == 'flyInventory' && isInventoryEntry(record))
        || (collection == 'waterBodies' && isWaterBody(record));
    }

    function isTombstone(record, collection) {
      return isRecordCollection(collection)
        && hasOnlyFields(record, [])
        && isInstant(record.deletedAt);
    }

    // Access

    match /users/{userId} {
      function changesOnlyDisplayUnits(previousProfile) {
        return request.resource.data.diff(previousProfile).affectedKeys().hasOnly(['displayUnits'])
          && request.resource.data.displayUnits in ['metric', 'imperial'];
      }

      allow get: if isOwner(userId);
      allow create: if isOwner(userId) && changesOnlyDisplayUnits({});
      allow update: if isOwner(userId) && changesOnlyDisplayUnits(resource.data);

      // No rule allows `delete`: other devices learn of a deletion from its tombstone.
      match /{collection}/{recordId} {
        function isValidVersion(record) {
          return record.id == recordId
            && isId(recordId)
            && record.userId == userId
            && record.syncedAt == request.time
            && isInstant(record.updatedAt)
            && (resource == null || record.updatedAt > resource.data.updatedAt)
            && (record.deletedAt == null
              ? isLiveRecord(record, collection)
              : isTombstone(record, collection));
        }

        allow read: if isOwner(userId) && isRecordCollection(collection);
        allow create, update: if isOwner(userId) && isValidVersion(request.resource.data);
      }
    }

    match /{collection}/{documentId} {
      allow read: if collection in ['catalog', 'insects', 'flies', 'kitLayouts', 'tutorials'];
    }

    match /assets/{sha256} {
      allow get: if true;

      match /chunks/{index} {
        allow get: if !get(/databases/$(database)/documents/assets/$(sha256)).data.isPaid
          || isSubscriber();
      }
    }

    match /flowStations/{stationId} {
      allow read: if isSignedIn();
    }

    match /guideReports/{reportId} {
      allow read: if isSubscriber() || isGuide();
    }

    match /deletedAccounts/{userId} {
      allow get: if true;
    }
  }
}
