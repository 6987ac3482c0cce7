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
import { removeEmptyValues } from '../api/removeEmptyValues';
import { PageHeader, useResourceName } from '../components/Page';
import { ErrorState, LoadingState } from '../components/states';
import { t } from '../i18n';
import { formatDateTime } from '../i18n/format';
import { EditorFooter } from './EditorFooter';
import { findUnreadableInputs } from './findUnreadableInputs';

interface EditorOptions<Item> {
  Inputs: ComponentType;
  createTitle: string;
  getTitle: (record: Item) => string;
  defaultValues?: Partial<Item>;
  /** Turns the form's non-empty values into the request body. */
  transform?: (values: Item) => object;
  canDelete?: boolean;
  /** Replaces the general warning of the delete dialog. */
  deleteText?: string;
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
  transform = values => values,
  canDelete = true,
  deleteText,
}: EditorOptions<Item>) {
  function buildRequestBody(values: Item) {
    return transform(removeEmptyValues(values) as Item);
  }

  function EditorForm({ id }: { id?: Identifier }) {
    // A merge remounts the inputs, which would otherwise fill absent values from the old revision.
    const [mergeCount, setMergeCount] = useState(0);
    return (
      <Form<FieldValues>
        noValidate
        warnWhenUnsavedChanges
        disableInvalidFormNotification
        validate={findUnreadableInputs}
        defaultValues={id === undefined ? defaultValues : undefined}
      >
        {/* react-admin's inputs fill absent values from the record, so they see its id only. */}
        <RecordContextProvider value={id === undefined ? undefined : { id }}>
          <Inputs key={mergeCount} />
        </RecordContextProvider>
        <EditorFooter
          canDelete={canDelete}
          deleteText={deleteText}
          onMerged={() => setMergeCount(count => count + 1)}
        />
      </Form>
    );
  }

  function CreatePage() {
    return (
      <CreateBase transform={buildRequestBody} mutationOptions={useSaveOptions()}>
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
        transform={buildRequestBody}
        mutationOptions={useSaveOptions()}
        queryOptions={{ onError: () => undefined }}
      >
        <EditContent />
      </EditBase>
    );
  }

  return { create: CreatePage, edit: EditPage };
}
