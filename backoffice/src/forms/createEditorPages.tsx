import { useQueryClient } from '@tanstack/react-query';
import { useState, type ComponentType } from 'react';
import {
  CreateBase,
  EditBase,
  Form,
  RecordContextProvider,
  useEditContext,
  useNotify,
  useRedirect,
  type Identifier,
  type RaRecord,
} from 'react-admin';
import type { FieldValues } from 'react-hook-form';
import { PageHeader, useResourceName } from '../components/Page';
import { ErrorState, LoadingState } from '../components/states';
import { t } from '../i18n';
import { formatDateTime } from '../i18n/format';
import { EditorFooter } from './EditorFooter';

interface EditorOptions<Item> {
  Inputs: ComponentType;
  createTitle: string;
  getTitle: (record: Item) => string;
  defaultValues?: Partial<Item>;
  /** Turns the form's values into the request body. */
  transform?: (values: Item) => object;
  canDelete?: boolean;
}

/** The server holds every rule. An empty result also clears its previous errors on each submit. */
function skipClientValidation() {
  return {};
}

function useSaveOptions() {
  const resource = useResourceName();
  const queryClient = useQueryClient();
  const notify = useNotify();
  const redirect = useRedirect();
  return {
    onSuccess() {
      void queryClient.invalidateQueries({ queryKey: [resource] });
      notify('editor.saved', { type: 'success' });
      redirect('list', resource);
    },
  };
}

/** Builds a resource's create and edit pages around one form. */
export function createEditorPages<Item extends RaRecord & { updated_at: string }>({
  Inputs,
  createTitle,
  getTitle,
  defaultValues,
  transform,
  canDelete = true,
}: EditorOptions<Item>) {
  function EditorForm({ id }: { id?: Identifier }) {
    // A merge remounts the inputs, which would otherwise fill absent values from the old revision.
    const [mergeCount, setMergeCount] = useState(0);
    return (
      <Form<FieldValues>
        noValidate
        warnWhenUnsavedChanges
        disableInvalidFormNotification
        validate={skipClientValidation}
        defaultValues={id === undefined ? defaultValues : undefined}
      >
        {/* react-admin's inputs fill absent values from the record, so they see its id only. */}
        <RecordContextProvider value={id === undefined ? undefined : { id }}>
          <Inputs key={mergeCount} />
        </RecordContextProvider>
        <EditorFooter canDelete={canDelete} onMerged={() => setMergeCount(count => count + 1)} />
      </Form>
    );
  }

  function CreatePage() {
    return (
      <CreateBase transform={transform} mutationOptions={useSaveOptions()}>
        <PageHeader isDetail title={createTitle} />
        <EditorForm />
      </CreateBase>
    );
  }

  function EditContent() {
    const { record, error, refetch } = useEditContext<Item>();
    if (!record) {
      return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
    }
    return (
      <>
        <PageHeader
          isDetail
          title={getTitle(record)}
          subtitle={t('editor.updated_at', { time: formatDateTime(record.updated_at) })}
        />
        <EditorForm id={record.id} />
      </>
    );
  }

  function EditPage() {
    return (
      <EditBase
        mutationMode="pessimistic"
        transform={transform}
        mutationOptions={useSaveOptions()}
        queryOptions={{ onError: () => undefined }}
      >
        <EditContent />
      </EditBase>
    );
  }

  return { create: CreatePage, edit: EditPage };
}
