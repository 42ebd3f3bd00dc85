import { blobs } from '../../support/media';
import { storeContract } from '../../support/storeContract';

describe('the dev store', () => storeContract(test, expect, blobs));
