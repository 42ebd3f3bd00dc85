import { Loading } from '../Loading/Loading';
import { CentredPage } from './CentredPage';

export function LoadingPage() {
  return (
    <CentredPage>
      <Loading />
    </CentredPage>
  );
}
