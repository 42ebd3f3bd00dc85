import { execFileSync } from 'node:child_process';
import { LOOPBACK } from '../../dev/addresses';

/** A self-signed identity for a test's TLS server. */
export function loopbackCertificate() {
  const request = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout - -days 1 -subj /CN=loopback -addext subjectAltName=IP:${LOOPBACK}`;
  const pem = execFileSync('openssl', request.split(' '), {
    encoding: 'utf8',
    stdio: 'pipe',
  });
  const [key, cert] = pem.split(/(?=-----BEGIN CERTIFICATE)/);
  return { key, cert };
}
