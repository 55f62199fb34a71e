import { useSelector } from 'react-redux';

import { Button } from '../../components/controls/Button';
import { NotesCard } from '../../components/display/NotesCard';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { selectPatternProjectSummaries } from '../../store/patterns/patternSelectors';
import { selectActiveRecord } from '../../store/records/recordSelectors';
import { EnvelopeBackCard } from './detail/EnvelopeBackCard';
import { PatternHeader } from './detail/PatternHeader';
import { PatternHeaderItems } from './detail/PatternHeaderItems';
import { PatternProjectsCard } from './detail/PatternProjectsCard';
import { PatternSizesCard } from './detail/PatternSizesCard';

export function PatternDetailScreen({ navigation, route }) {
  const { patternId } = route.params;
  const pattern = useSelector((state) => selectActiveRecord(state, 'pattern', patternId));
  const projectSummaries = useSelector((state) => selectPatternProjectSummaries(state, patternId));

  if (!pattern) {
    return <MissingRecordScreen noun="pattern" />;
  }

  function startProject() {
    navigation.navigate('ProjectForm', { initialFields: { name: pattern.name, patternId } });
  }

  return (
    <ScrollScreen title={pattern.name}>
      <PatternHeaderItems pattern={pattern} hasProjects={projectSummaries.length > 0} />
      <PatternHeader pattern={pattern} />
      <Button label="Start a project" icon="plus" onPress={startProject} />
      <PatternSizesCard pattern={pattern} />
      <PatternProjectsCard projectSummaries={projectSummaries} />
      {Boolean(pattern.envelopeBackPhotoId) && (
        <EnvelopeBackCard photoId={pattern.envelopeBackPhotoId} />
      )}
      <NotesCard notes={pattern.notes} />
    </ScrollScreen>
  );
}
