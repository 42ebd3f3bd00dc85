import ShieldOff from 'lucide-react-native/icons/shield-off';
import { HeroHeader } from '../../../components/HeroHeader/HeroHeader';
import { MessagePage } from '../../../components/Page/MessagePage';
import { Segments } from '../../../components/Segments/Segments';
import { useMember } from '../../../hooks/useAccount';
import type { MemberScreenProps } from '../../../types/navigation';
import { AnalyticsSection } from '../Analytics/AnalyticsSection';
import { DeletionSection } from '../Deletion/DeletionSection';
import { MembersSection } from '../Members/MembersSection';

const SECTIONS = [
  { id: 'members', label: 'Members', Section: MembersSection },
  { id: 'analytics', label: 'Analytics', Section: AnalyticsSection },
  { id: 'deletion', label: 'Deletion requests', Section: DeletionSection },
];

export default function DashboardScreen({
  navigation,
  route,
}: MemberScreenProps<'Admin'>) {
  const { role, orgName } = useMember();
  if (role !== 'admin') {
    return (
      <MessagePage
        icon={ShieldOff}
        tone="amber"
        title="Only admins can open this"
        line="Ask an admin of your organisation if you need something here."
        exit={{ label: 'Go back', onPress: navigation.goBack }}
      />
    );
  }
  const { id, Section } =
    SECTIONS.find(each => each.id === route.params?.section) ?? SECTIONS[0];
  return (
    <Section
      header={
        <HeroHeader
          eyebrow={orgName}
          title="Admin dashboard"
          onBack={navigation.goBack}
        >
          <Segments
            onHero
            label="Sections"
            segments={SECTIONS}
            chosenId={id}
            onChoose={section => navigation.setParams({ section: section.id })}
          />
        </HeroHeader>
      }
    />
  );
}
