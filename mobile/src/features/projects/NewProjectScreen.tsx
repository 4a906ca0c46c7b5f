import { useState } from 'react';

import { useServices } from '@/contexts/RuntimeContext';
import { useToday } from '@/hooks/useNow';
import { addMonths } from '@/lib/time/localDate';

import { ProjectForm } from './ProjectForm';

const DEFAULT_TARGET_COUNT = 10;

export function NewProjectScreen() {
  const today = useToday();
  // Fixed for the screen, so that a double tap on Save cannot create two projects.
  const [projectId] = useState(useServices().system.createId);
  const project = {
    name: '',
    startDate: today,
    endDate: addMonths(today, 1),
    targetCount: DEFAULT_TARGET_COUNT,
  };
  return <ProjectForm mode="new" projectId={projectId} initialProject={project} />;
}
