import { View } from 'react-native';
import { answerEvent } from '../../data/rsvps';
import { ANSWERS, STATE_NAMES } from '../../functions/domain/seats';
import { knock } from '../../utils/haptics';
import { Button } from '../ui/Button';
import { STATE_TONES } from './wording';

export function AnswerButtons({ event, standing, look = 'outline', onAnswered }) {
    function answer(choice) {
        knock();
        onAnswered?.(choice);
        return answerEvent(event, choice, standing?.guestsAsked);
    }
    return (
        <View role="radiogroup" aria-label={`Your answer to ${event.title}`} className="flex-row flex-wrap gap-2">
            {ANSWERS.map((choice) => {
                const chosen = choice === standing?.answer;
                const mark = chosen && {
                    look: 'filled',
                    tone: STATE_TONES[standing.state],
                    icon: standing.state === choice ? 'checkmark' : 'hourglass-outline',
                };
                return (
                    <Button
                        key={choice}
                        role="radio"
                        aria-checked={chosen}
                        title={STATE_NAMES[choice]}
                        look={look}
                        tight
                        className="min-w-[5.5rem] grow"
                        onPress={() => answer(choice)}
                        {...mark}
                    />
                );
            })}
        </View>
    );
}
