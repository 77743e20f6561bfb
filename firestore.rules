rules_version = '2';

// Whatever is not allowed here is denied. Functions use the Admin SDK, which these rules do not bind.
// Field lists and lengths mirror core/records; rules/ has the tests that keep them in step.
service cloud.firestore {
  match /databases/{database}/documents {
    // Holds nothing but its expiry. A phone that has lost its session asks here whether to erase its copy.
    match /deletedAccounts/{uid} {
      allow get;
    }

    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      function hasPlan() {
        let plan = get(/databases/$(database)/documents/users/$(uid)/subscription/current).data;
        return plan.status in ['active', 'trialing'] && plan.currentPeriodEnd > request.time.toMillis();
      }

      function before() {
        return resource == null ? {} : resource.data;
      }

      function after() {
        return request.resource.data;
      }

      function changesOnly(fields) {
        return after().diff(before()).affectedKeys().hasOnly(fields);
      }

      function syncFields() {
        return ['id', 'rev', 'updatedAt', 'deleted', 'lastWrites'];
      }

      // Each write names the next revision, so a phone cannot overwrite what it has not seen.
      function isOwnersNextRevision(id) {
        return isOwner()
          && isId(id)
          && after().id == id
          && after().rev == before().get('rev', 0) + 1
          && after().updatedAt == request.time
          && after().lastWrites is map
          && hasPlan();
      }

      function isRecordWith(fields) {
        return after().deleted == false && changesOnly(fields.concat(syncFields()));
      }

      function isTombstone() {
        return after().deleted == true && after().keys().hasOnly(syncFields());
      }

      function isId(value) {
        return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,79}');
      }

      function isText(value, longest) {
        return value is string && value.size() <= longest;
      }

      function isName(value, longest) {
        return isText(value, longest) && value != '';
      }

      function isList(value, longest) {
        return value is list && value.size() <= longest;
      }

      function isAmount(value) {
        return value is int && math.abs(value) <= 1000000000;
      }

      function isVatRate(value) {
        return value in [0, 5.5, 10, 20];
      }

      function isVatMode(value) {
        return value in ['standard', 'exempt', 'reverseCharge'];
      }

      function isLocale(value) {
        return value in ['fr', 'en'];
      }

      function isOptionalMediaKey(value) {
        return value == null || value.matches('[a-z]+_[A-Za-z0-9_-]{1,120}');
      }

      allow get: if isOwner();
      allow update: if isOwner()
        && changesOnly(['locale', 'theme'])
        && isLocale(after().locale)
        && after().theme in ['system', 'light', 'dark'];

      match /{collection}/{id} {
        allow read: if isOwner() && collection in [
          'subscription', 'usage', 'business', 'clients', 'catalogItems', 'quotes', 'issuedQuotes',
          'acceptances', 'invoices', 'payments', 'expenses', 'counters'
        ];
      }

      match /business/{id} {
        function isBusiness(data) {
          return isRecordWith([
              'name', 'logoKey', 'address', 'phone', 'email', 'registrationNo', 'vatNo', 'vatMode',
              'defaultVat', 'validityDays', 'legalForm', 'ownerName', 'capital', 'registryCity', 'insurance',
              'insuranceCertificateKey', 'mediator', 'iban', 'bic', 'legalText', 'termsText', 'template',
              'accentHex', 'signatureKey'
            ])
            && isText(data.name, 120) && isText(data.ownerName, 120)
            && isText(data.address, 300) && isText(data.phone, 40) && isText(data.email, 254)
            && data.registrationNo.matches('([0-9]{14})?') && isText(data.vatNo, 20)
            && isVatMode(data.vatMode) && isVatRate(data.defaultVat)
            && data.validityDays is int && data.validityDays >= 1 && data.validityDays <= 365
            && data.legalForm in [null, 'EI', 'EURL', 'SARL', 'SASU', 'SAS']
            && isText(data.capital, 40) && isText(data.registryCity, 80)
            && isText(data.insurance, 500) && isText(data.mediator, 500)
            && isText(data.iban, 34) && isText(data.bic, 11)
            && isText(data.legalText, 4000) && isText(data.termsText, 4000)
            && data.template in ['A', 'B', 'C'] && data.accentHex.matches('#[0-9A-Fa-f]{6}')
            && isOptionalMediaKey(data.logoKey) && isOptionalMediaKey(data.signatureKey)
            && isOptionalMediaKey(data.insuranceCertificateKey);
        }

        allow create, update: if id == 'current' && isOwnersNextRevision(id) && isBusiness(after());
      }

      // Functions create and delete clients: the plan limits their number, and invoices keep them.
      match /clients/{id} {
        function isClient(data) {
          return isRecordWith([
              'kind', 'name', 'company', 'email', 'phone', 'address', 'registrationNo', 'vatNo', 'notes',
              'createdAt'
            ])
            && data.kind in ['consumer', 'business']
            && isName(data.name, 120) && isText(data.company, 120)
            && isText(data.email, 254) && isText(data.phone, 40) && isText(data.address, 300)
            && isText(data.registrationNo, 20) && isText(data.vatNo, 20)
            && isText(data.notes, 2000) && data.createdAt is int;
        }

        allow update: if isOwnersNextRevision(id) && !before().deleted && isClient(after());
      }

      match /catalogItems/{id} {
        function isCatalogItem(data) {
          return isRecordWith(['name', 'type', 'unit', 'unitPrice', 'vatRate', 'priceBookKey'])
            && isName(data.name, 200) && isName(data.unit, 20)
            && data.type in ['service', 'supply', 'labour']
            && isAmount(data.unitPrice) && data.unitPrice >= 0 && isVatRate(data.vatRate)
            && (data.priceBookKey == null || isText(data.priceBookKey, 120));
        }

        function isCounted() {
          let tally = /databases/$(database)/documents/users/$(uid)/tallies/catalogItems;
          return before().get('deleted', true) == false
            || (getAfter(tally).data.itemId == id
              && getAfter(tally).data.count == (exists(tally) ? get(tally).data.count : 0) + 1);
        }

        allow create, update: if isOwnersNextRevision(id)
          && (isTombstone() || (isCatalogItem(after()) && isCounted()));
      }

      // Rules cannot count, so the write that adds or deletes an item also moves this tally by one.
      match /tallies/catalogItems {
        function growth() {
          let item = /databases/$(database)/documents/users/$(uid)/catalogItems/$(after().itemId);
          return (getAfter(item).data.deleted ? 0 : 1) - (exists(item) && !get(item).data.deleted ? 1 : 0);
        }

        allow create, update: if isOwner()
          && changesOnly(['count', 'itemId']) && isId(after().itemId)
          && after().count == before().get('count', 0) + growth()
          && after().count <= 5000;
      }

      match /expenses/{id} {
        function isExpense(data) {
          return isRecordWith(['merchant', 'date', 'totalTtc', 'vat', 'category', 'receiptKey', 'createdAt'])
            && isName(data.merchant, 120) && data.date.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
            && isAmount(data.totalTtc) && (data.vat == null || isAmount(data.vat))
            && data.category in ['materials', 'fuel', 'tools', 'meals', 'other']
            && isOptionalMediaKey(data.receiptKey) && data.createdAt is int;
        }

        allow create, update: if isOwnersNextRevision(id) && (isTombstone() || isExpense(after()));
      }

      // Rules cannot look inside a list: functions validate the lines, and recompute the totals, as they read.
      match /quotes/{id} {
        function isUnissued(data) {
          return data.status == 'draft' && data.history == [] && [
            data.number, data.issueDate, data.validUntil, data.publicToken, data.sentAt, data.viewedAt,
            data.acceptedAt, data.declinedAt, data.lastFollowUpAt
          ].hasOnly([null]);
        }

        function isDraft(data) {
          return isRecordWith([
              'createdAt', 'generationId', 'clientId', 'recipient', 'title', 'locale', 'vatMode', 'lines',
              'totals', 'transcript', 'photoKeys', 'photoFindings', 'assumptions', 'questions', 'reviewed',
              'siteAddress', 'expectedStart', 'expectedDuration', 'discountPercent', 'depositPercent',
              'wasteStatement', 'note', 'number', 'status', 'issueDate', 'validUntil', 'publicToken',
              'sentAt', 'viewedAt', 'acceptedAt', 'declinedAt', 'lastFollowUpAt', 'history'
            ])
            && isUnissued(data)
            && data.generationId == before().get('generationId', data.generationId)
            && (data.generationId == null || isId(data.generationId))
            && (data.clientId == null || isId(data.clientId))
            && (data.recipient == null || data.recipient is map)
            && data.createdAt is int && isText(data.title, 200) && isLocale(data.locale)
            && (data.vatMode == null || isVatMode(data.vatMode))
            && isList(data.lines, 300) && isAmount(data.totals.ttc) && isText(data.transcript, 20000)
            && isList(data.photoKeys, 6) && isList(data.photoFindings, 60)
            && isList(data.assumptions, 300) && isList(data.questions, 3) && data.reviewed is bool
            && isText(data.siteAddress, 300)
            && isText(data.expectedStart, 80) && isText(data.expectedDuration, 80)
            && data.discountPercent >= 0 && data.discountPercent <= 100
            && data.depositPercent >= 0 && data.depositPercent <= 100
            && isText(data.wasteStatement, 1000) && isText(data.note, 2000);
        }

        allow create, update: if isOwnersNextRevision(id)
          && before().get('number', null) == null
          && (isTombstone() || isDraft(after()));
      }
    }
  }
}
