rules_version = '2';

// The app writes only its own records and support messages. Everything else is written by Cloud
// Functions, which these rules don't bind. What is not named here can be neither read nor written.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function hasExactly(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    // The app counts an emoji as one character. So does a pattern, where size() counts two.
    function isText(value) {
      return value.size() > 0 && value.replace('(?s).', 'x').size() <= 4000;
    }

    function isBetween(value, least, most) {
      return value >= least && value <= most;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
    }

    match /supportThreads/{userId} {
      function callerAccount() {
        return /databases/$(database)/documents/users/$(request.auth.uid);
      }

      function isInThread() {
        return isUser(userId) || get(callerAccount()).data.isSupportStaff == true;
      }

      function isOwnMessage(message, messageId) {
        return hasExactly(message, ['id', 'authorId', 'text', 'createdAt'])
          && isId(messageId)
          && message.id == messageId
          && isUser(message.authorId)
          && isText(message.text)
          && message.createdAt == request.time;
      }

      allow read: if isInThread();

      match /messages/{messageId} {
        allow read: if isInThread();
        // A session outlives a deleted account by up to an hour, and must not start a new thread.
        allow create: if isInThread()
          && exists(callerAccount())
          && isOwnMessage(request.resource.data, messageId);
      }
    }

    match /companies/{companyId} {
      function caller() {
        return get(/databases/$(database)/documents/companies/$(companyId)/members/$(request.auth.uid)).data;
      }

      function isMember() {
        return request.auth != null && caller().active == true;
      }

      function isAdmin() {
        return isMember() && caller().role == 'admin';
      }

      function isCompanyPhoto(key) {
        return key.matches('companies/[^/]+/[^/]+/[A-Za-z0-9_-]{1,128}[.]jpg')
          && key.split('/')[1] == companyId
          && isId(key.split('/')[2]);
      }

      function isOwnPhoto(key) {
        return isCompanyPhoto(key) && isUser(key.split('/')[2]);
      }

      function isHolder(type, id) {
        return (type == 'none' && id == null) || (type in ['member', 'person', 'project'] && isId(id));
      }

      function isOwnRecord(record, recordId, kind, fieldsOfKind) {
        let commonFields = ['id', 'kind', 'companyId', 'toolId', 'byMemberId', 'capturedAt', 'followsAt', 'batchId', 'leadsBatch', 'clockErrorMs', 'createdAt'];
        return hasExactly(record, commonFields.concat(fieldsOfKind))
          && isId(recordId)
          && record.id == recordId
          && record.kind == kind
          && record.companyId == companyId
          && isId(record.toolId)
          && isUser(record.byMemberId)
          && record.capturedAt is timestamp
          && (record.followsAt == null || record.followsAt is timestamp)
          && (record.batchId == null || isId(record.batchId))
          && record.leadsBatch is bool
          && record.clockErrorMs is int
          && record.createdAt == request.time;
      }

      // The photos, comment and location of a transfer or a check.
      function hasOwnEvidence(record) {
        let photos = record.photoKeys;
        return photos is list
          && photos.size() <= 3
          && (photos.size() < 1 || isOwnPhoto(photos[0]))
          && (photos.size() < 2 || isOwnPhoto(photos[1]))
          && (photos.size() < 3 || isOwnPhoto(photos[2]))
          && (record.comment == null || isText(record.comment))
          && (record.lat == null || isBetween(record.lat, -90, 90))
          && (record.lng == null || isBetween(record.lng, -180, 180));
      }

      function isOfficeCorrection(transfer) {
        return isAdmin() && transfer.comment != null && transfer.photoKeys == [] && !transfer.asksReceipt;
      }

      function isOwnTransfer(transfer, id) {
        let fields = ['fromType', 'fromId', 'fromAtId', 'toType', 'toId', 'atId', 'amount', 'isCorrection', 'asksReceipt', 'backBy', 'photoKeys', 'comment', 'lat', 'lng'];
        let loadFields = 'groupPhotoOnly' in transfer ? ['groupPhotoOnly'] : [];
        return isOwnRecord(transfer, id, 'transfer', fields.concat(loadFields))
          && transfer.get('groupPhotoOnly', true) == true
          && isHolder(transfer.fromType, transfer.fromId)
          && (transfer.fromAtId == null || isId(transfer.fromAtId))
          && isHolder(transfer.toType, transfer.toId)
          && (transfer.atId == null || (isId(transfer.atId) && transfer.toType in ['member', 'person']))
          && (transfer.amount == null || (transfer.amount > 0 && transfer.amount <= 1000000))
          && transfer.asksReceipt is bool
          && (transfer.backBy == null || isCalendarDay(transfer.backBy))
          && (transfer.isCorrection ? isOfficeCorrection(transfer) : transfer.photoKeys.size() > 0)
          && hasOwnEvidence(transfer);
      }

      function isOwnCheck(check, id) {
        let fields = ['result', 'whereType', 'whereId', 'transferId', 'countId', 'photoKeys', 'comment', 'lat', 'lng'];
        return isOwnRecord(check, id, 'check', fields)
          && check.result in ['here', 'broken', 'not_here']
          && isHolder(check.whereType, check.whereId)
          && (check.transferId == null || isId(check.transferId))
          && (check.countId == null || isId(check.countId))
          && hasOwnEvidence(check);
      }

      function isCalendarDay(day) {
        return day.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
          && timestamp.date(int(day[0:4]), int(day[5:7]), int(day[8:10])).day() == int(day[8:10]);
      }

      // Whose entry it is, is checked by the server when it judges the correction.
      function isCorrection(corrects) {
        let photo = corrects.keptPhotoKey;
        return hasExactly(corrects, ['id', 'date', 'effectiveAt', 'keptPhotoKey'])
          && isId(corrects.id)
          && isCalendarDay(corrects.date)
          && corrects.effectiveAt > timestamp.date(1900, 1, 1)
          && (photo == null || isCompanyPhoto(photo));
      }

      function isOwnServiceEntry(entry, id) {
        let fields = ['date', 'dayEndedAt', 'type', 'costCents', 'text', 'photoKey', 'setsInService', 'outcome', 'corrects'];
        let cost = entry.costCents;
        return isOwnRecord(entry, id, 'service', fields)
          && isCalendarDay(entry.date)
          && entry.date >= '1970'
          && (entry.dayEndedAt == null || entry.dayEndedAt > timestamp.date(1900, 1, 1))
          && entry.type in ['repair', 'calibration', 'inspection', 'maintenance', 'other']
          && (cost == null || (cost is int && isBetween(cost, 0, 100000000000)))
          && (isText(entry.text) || (entry.text == '' && entry.outcome != null))
          && (entry.photoKey == null || isOwnPhoto(entry.photoKey))
          && entry.setsInService is bool
          && entry.outcome in (entry.type == 'repair' ? [null, 'fixed'] : [null, 'passed', 'failed'])
          && (entry.corrects == null || isCorrection(entry.corrects));
      }

      function isOwnStockChange(stockChange, id) {
        let isRecount = stockChange.type == 'recounted';
        let holder = stockChange.holder;
        let isInCount = 'countId' in stockChange;
        let recountFields = isInCount ? ['counted', 'countId'] : ['counted'];
        return isOwnRecord(stockChange, id, 'stock', ['type', 'holder', 'change'].concat(isRecount ? recountFields : []))
          && (!isInCount || isId(stockChange.countId))
          && (holder == null || (hasExactly(holder, ['type', 'id']) && isHolder(holder.type, holder.id)))
          && (!isRecount || isBetween(stockChange.counted, 0, 1000000))
          && stockChange.type in ['used', 'restocked', 'recounted']
          && isBetween(stockChange.change, -1000000, 1000000);
      }

      // Whose loan or tool it is, is checked by the server when it judges the update.
      function isOwnReturnUpdate(record, id) {
        let news = record['update'];
        let fields = {
          'loan_extended': ['type', 'transferId', 'day'],
          'rented': ['type', 'vendor', 'day'],
          'not_rented': ['type'],
          'returned_to_vendor': ['type']
        };
        return isOwnRecord(record, id, 'returnUpdate', ['update'])
          && hasExactly(news, fields[news.type])
          && (!('transferId' in news) || isId(news.transferId))
          && (!('vendor' in news) || (news.vendor is string && isBetween(news.vendor.size(), 1, 400)))
          && (!('day' in news) || isCalendarDay(news.day));
      }

      function isCode(value) {
        return value == value.trim() && value.size() > 0 && value.replace('(?s).', 'x').size() <= 1000;
      }

      // That the tool has no tag or photo yet is checked by the server when it judges the tagging.
      function isOwnTagging(tagging, id) {
        return isOwnRecord(tagging, id, 'tagging', ['tagCode', 'photoKey'])
          && ((tagging.photoKey == null && isCode(tagging.tagCode))
            || (tagging.tagCode == null && isOwnPhoto(tagging.photoKey)));
      }

      function isOwnNote(note, id) {
        return isOwnRecord(note, id, 'note', ['text'])
          && isText(note.text);
      }

      allow get: if isMember();

      match /members/{id} {
        allow read: if isMember();
      }
      match /people/{id} {
        allow read: if isMember();
      }
      match /projects/{id} {
        allow read: if isMember();
      }
      match /categories/{id} {
        allow read: if isMember();
      }
      match /tools/{id} {
        allow read: if isMember();
      }
      match /requests/{id} {
        allow read: if isMember();
      }
      match /subscriptions/{id} {
        allow read: if isMember();
      }

      match /activity/{id} {
        allow read: if isAdmin();
      }
      match /toolCosts/{id} {
        allow read: if isAdmin();
      }
      match /invites/{id} {
        allow read: if isAdmin();
      }
      match /imports/{id} {
        allow read: if isAdmin();
      }

      match /transfers/{id} {
        allow read: if isMember();
        allow create: if isMember() && isOwnTransfer(request.resource.data, id);
      }
      match /serviceEntries/{id} {
        allow read: if isMember();
        allow create: if isMember() && isOwnServiceEntry(request.resource.data, id);
      }
      match /stockChanges/{id} {
        allow read: if isMember();
        allow create: if isMember() && isOwnStockChange(request.resource.data, id);
      }
      match /checks/{id} {
        allow read: if isMember();
        allow create: if isMember() && isOwnCheck(request.resource.data, id);
      }
      match /returnUpdates/{id} {
        allow read: if isMember();
        allow create: if isMember() && isOwnReturnUpdate(request.resource.data, id);
      }
      match /taggings/{id} {
        allow read: if isMember();
        allow create: if isMember() && isOwnTagging(request.resource.data, id);
      }
      match /notes/{id} {
        allow read: if isMember();
        allow create: if isMember() && isOwnNote(request.resource.data, id);
        // A delete whose reply was lost is sent again, and finds the note gone.
        allow delete: if isMember() && (resource == null || isUser(resource.data.byMemberId));
      }
    }
  }
}
