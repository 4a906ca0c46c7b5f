import { ProjectForm } from './ProjectForm';
import { ProjectRoute } from './ProjectRoute';

export function EditProjectScreen() {
  return (
    <ProjectRoute>
      {({ id, data }) => <ProjectForm mode="edit" projectId={id} initialProject={data} />}
    </ProjectRoute>
  );
}
