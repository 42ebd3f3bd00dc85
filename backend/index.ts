// The production entry point of the Cloud Functions.
import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions/core';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineString } from 'firebase-functions/params';
import { mountDomains } from './mount';
import { productionPorts, readGeneralSettings, SECRETS } from './production';

setGlobalOptions({
  secrets: SECRETS,
  serviceAccount: defineString('SERVICE_ACCOUNT_ID'),
});

onInit(() => {
  initializeApp({
    serviceAccountId: readGeneralSettings(process.env).SERVICE_ACCOUNT_ID,
  });
});

export default mountDomains(productionPorts(process.env)).functions;
