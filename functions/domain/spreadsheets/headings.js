import { fold } from '../words.js';

/** What a column's heading can mean, once it is cut down to its letters. */
const MEANINGS = {
    email: /^(e?mail(add?ress?e?|value)?|adressee?mail|courriel|correo(electronico)?|epost)$/,
    firstName: /^(first|firstname|fname|givenname|forename|vorname|prenom|voornaam|fornamn)$/,
    lastName: /^(last|lastname|lname|surname|familyname|nachname|nomdefamille|apellido|achternaam|efternamn|cognome)$/,
    fullName: /^(fullname|displayname|firstandlastname|nomcomplet|nombrecompleto)$/,
    name: /^(name|nom|nombre|naam|namn|nome)$/,
    person: /^(volunteer|member|contact|person)$/,
    groups: /^((group|team)(name)?|crew|committee|gruppen?|groupe|grupo|equipe|equipo|groep)$/,
    labels: /^(tag|label|groupmembership|category|categorie|department)$/,
};

const WHOSE = /^(your|primary|volunteer|member|contact)(s?(?=e?mail|name|first|last|full))/;

export function meaningOf(heading) {
    const letters = fold(heading)
        .replace(/[^a-z]/g, '')
        .replace(WHOSE, '');
    const spellings = [letters, letters.replace(/s$/, ''), letters.replace(/es$/, '')];
    return Object.keys(MEANINGS).find((meaning) => spellings.some((word) => MEANINGS[meaning].test(word)));
}

const isOfContact = (heading) => fold(heading).startsWith('contact');

/** 'name' or 'email', for a heading that speaks of either. */
function topicOf(heading) {
    if (/name|person/i.test(meaningOf(heading))) return 'name';
    return /mail/i.test(meaningOf(heading) ?? heading) ? 'email' : null;
}

/** The meanings of a table's headings. Beside "E-mail", "Contact e-mail" is someone else's, such as a next of kin's. */
export function meaningsOf(headings) {
    const ownTopics = headings.filter((heading) => !isOfContact(heading)).map(topicOf);
    const isSomeoneElses = (heading) => isOfContact(heading) && ownTopics.includes(topicOf(heading));
    return headings.map((heading) => (isSomeoneElses(heading) ? undefined : meaningOf(heading)));
}
