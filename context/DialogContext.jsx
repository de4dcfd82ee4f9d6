import { createContext, use, useState } from 'react';

const AskContext = createContext(null);
const QuestionContext = createContext(null);

export function DialogProvider({ children }) {
    const [question, setQuestion] = useState(null);

    const confirm = (wording) =>
        new Promise((resolve) => {
            const answer = (agreed) => {
                setQuestion(null);
                resolve(agreed);
            };
            setQuestion({ ...wording, answer });
        });

    return (
        <AskContext value={confirm}>
            <QuestionContext value={question}>{children}</QuestionContext>
        </AskContext>
    );
}

/** `confirm({ title, consequence, action, keep })` resolves to whether the person went ahead. */
export const useConfirm = () => use(AskContext);

export const useOpenQuestion = () => use(QuestionContext);
