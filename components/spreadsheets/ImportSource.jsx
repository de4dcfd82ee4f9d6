import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { readPastedCells, readSpreadsheetFile } from '../../data/spreadsheets';
import { LIMITS } from '../../functions/domain/limits';
import { Refusal } from '../../functions/domain/refusal';
import { countPeople } from '../../functions/domain/words';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/Field';
import { EmptyState } from '../ui/states';
import { TextField } from '../ui/TextField';

/** Takes a file or pasted cells, and hands `onRead` what the server found in them, with a `title`. */
export function ImportSource({ pasted, onPaste, onRead }) {
    const [errors, setErrors] = useState({});

    async function open(field, title, reading) {
        setErrors({});
        const showRefusal = (error) =>
            error instanceof Refusal ? setErrors({ [field]: error.message }) : Promise.reject(error);
        await reading.then((found) => onRead({ ...found, title }), showRefusal);
    }

    async function chooseFile() {
        // Devices disagree on the type of a CSV file, so a filter would hide good ones.
        const [file] = (await getDocumentAsync({ base64: false })).assets ?? [];
        if (file) await open('file', file.name, readSpreadsheetFile(file));
    }

    function paste(text) {
        setErrors({});
        onPaste(text);
    }

    return (
        <>
            <Card>
                <EmptyState
                    icon="grid-outline"
                    tone="good"
                    title="Use the list you have"
                    text={`An Excel (.xlsx), CSV or TSV file with up to ${countPeople(LIMITS.importRows)}, one to a row. You check it before anyone is invited.`}
                >
                    <Button title="Choose a file" icon="document-attach-outline" needsNetwork onPress={chooseFile} />
                </EmptyState>
                <FieldError error={errors.file} />
            </Card>
            <TextField
                label="Or paste cells"
                placeholder={'Pat Quinn, pat@example.org, Drivers\nSam Lee, sam@example.org, Kitchen'}
                hint="Copy the rows in your spreadsheet, with or without their headings."
                lines={4}
                style={{ maxHeight: 240 }}
                autoCapitalize="none"
                autoCorrect={false}
                value={pasted}
                error={errors.pasted}
                onChange={paste}
            />
            <Button
                title="Check these cells"
                look="outline"
                needsNetwork
                disabled={!pasted.trim()}
                onPress={() => open('pasted', 'Pasted cells', readPastedCells(pasted))}
            />
        </>
    );
}
