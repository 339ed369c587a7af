package translation

import (
	"slices"
	"strings"

	"hamzaban.app/server/internal/translation/glossary"
	"hamzaban.app/server/internal/translation/placeholder"
	"hamzaban.app/server/internal/translation/quantity"
	"hamzaban.app/server/internal/translation/segment"
	"hamzaban.app/server/internal/uniquelist"
)

// missingTextPenalty makes a missing number or an empty translation outweigh the other faults, which count 1 each.
const missingTextPenalty = 10

// task is a sentence, or a part of one, that an engine must translate.
type task struct {
	direction  Direction
	source     string
	quantities quantity.Sentence
	// literals lists the parts of source that a translation must have unchanged.
	literals []placeholder.Substitution
	// best is the least faulty translation so far, or nil before the first.
	best *candidate
	// attempts lists the attempts made, so that none is made twice.
	attempts []attempt
}

// attempt is a task as the engine gets it: one text, or one text for each clause.
type attempt struct {
	texts []string
	codes placeholder.Codes
}

// candidate is a checked translation of a task.
type candidate struct {
	text string
	// lost lists the protected spans, terms and literals that text lacks.
	lost    []string
	missing []quantity.Quantity
	// invented lists the numbers of text that the source lacks.
	invented []string
	penalty  int
}

// strategies lists the ways to present a task to the engine. Each is tried only while the best candidate has a fault,
// because the models translate a sentence best when they see all of it.
var strategies = []func(*task) attempt{
	(*task).encodePlain,
	(*task).encodeMissingSimplified,
	(*task).encodeMissingProtected,
	(*task).encodeAllProtected,
	(*task).encodeClauses,
}

func newTask(direction Direction, source string) *task {
	return &task{direction: direction, source: source, quantities: quantity.Parse(source), literals: findLiterals(direction, source)}
}

// encodePlain protects only phone numbers, which the models reorder, and writes times such as "half past 8" in digits.
func (t *task) encodePlain() attempt {
	return t.encode(nil, protect)
}

func (t *task) encodeMissingSimplified() attempt {
	return t.encode(t.best.missing, simplify)
}

func (t *task) encodeMissingProtected() attempt {
	return t.encode(t.best.missing, protect)
}

func (t *task) encodeAllProtected() attempt {
	return t.encode(t.quantities.ListRequired(), protect)
}

// encodeClauses gives the engine shorter texts, from which it drops and repeats less.
func (t *task) encodeClauses() attempt {
	whole := t.encodeAllProtected()
	clauses := segment.SplitClauses(whole.texts[0])
	if first, second := segment.Bisect(whole.texts[0]); len(clauses) == 1 && second != "" {
		clauses = []string{first, second}
	}
	for index, clause := range clauses {
		clauses[index] = strings.TrimSpace(clause)
	}
	return attempt{texts: clauses, codes: whole.codes}
}

// treatment is what an engine gets in place of a quantity.
type treatment int

const (
	// simplify writes the quantity in digits with a unit that the models know. The check restores the true unit.
	simplify treatment = iota
	// protect writes a code, which becomes the quantity in the target language.
	protect
)

// encode applies treatment to the selected quantities, and the glossary to the other words. It protects the literals
// that the best candidate lacks.
func (t *task) encode(selected []quantity.Quantity, treatment treatment) attempt {
	var substitutions []placeholder.Substitution
	for _, literal := range t.literals {
		if t.best != nil && slices.Contains(t.best.lost, literal.Text) {
			substitutions = append(substitutions, literal)
		}
	}
	for _, current := range t.quantities.ListRequired() {
		substitution := placeholder.Substitution{Start: current.Start, End: current.End}
		switch isSelected := slices.Contains(selected, current); {
		case isSelected && treatment == protect || current.IsPhoneNumber():
			substitution.Text = current.Format(t.direction.getTargetLanguage())
		case isSelected || current.IsSpelledTime():
			substitution.Text, substitution.IsVisible = current.Simplify().Format(t.direction.getSourceLanguage()), true
		default:
			continue
		}
		substitutions = append(substitutions, substitution)
	}
	substitutions = append(substitutions, glossary.FindSubstitutions(t.source, t.direction.isSourceLetter)...)
	encoded, codes := placeholder.Encode(t.source, substitutions)
	return attempt{texts: []string{encoded}, codes: codes}
}

// startAttempt returns the engine's texts for strategy, or nil when t is done or has been tried with the same texts.
func (t *task) startAttempt(strategy func(*task) attempt) []string {
	if t.best != nil && t.best.penalty == 0 {
		return nil
	}
	next := strategy(t)
	if slices.ContainsFunc(t.attempts, func(earlier attempt) bool { return slices.Equal(earlier.texts, next.texts) }) {
		return nil
	}
	t.attempts = append(t.attempts, next)
	return next.texts
}

// finishAttempt checks the translations of the last attempt, and keeps them if they have the fewest faults so far.
func (t *task) finishAttempt(translations []string) {
	current, language := t.attempts[len(t.attempts)-1], t.direction.getTargetLanguage()
	penalty := 0
	clauses := make([]string, len(current.texts))
	for index, text := range current.texts {
		translation, hasLoop := removeLoops(text, translations[index])
		if hasLoop || hasImplausibleLength(text, translation) {
			penalty++
		}
		if trimFinalMarks(translation) == "" {
			translation, penalty = text, penalty+missingTextPenalty
		}
		clauses[index] = copyFinalMarks(text, quantity.NormalizeDigits(translation, language))
	}
	decoded, lost := current.codes.Decode(joinClauses(clauses))
	comparison := t.quantities.Compare(decoded, language)
	for _, literal := range t.literals {
		if !strings.Contains(decoded, literal.Text) {
			lost = uniquelist.Append(lost, literal.Text)
		}
	}
	penalty += len(lost) + comparison.InventedCount + missingTextPenalty*len(comparison.Missing)
	if t.best == nil || penalty < t.best.penalty {
		t.best = &candidate{
			text: copyFinalMarks(t.source, comparison.Text), lost: lost,
			missing: comparison.Missing, invented: comparison.InventedNumbers, penalty: penalty,
		}
	}
}

// buildTranslation returns the best translation with anything that it lacks added at its end, and the numbers that
// could not be verified: those of the source that it lacks, and those that it invents.
func (t *task) buildTranslation() (translation string, unverified []string) {
	additions := t.best.lost
	for _, missing := range t.best.missing {
		formatted := missing.Format(t.direction.getTargetLanguage())
		additions = slices.DeleteFunc(additions, func(text string) bool { return text == formatted })
		additions = append(additions, "("+formatted+")")
		unverified = append(unverified, t.source[missing.Start:missing.End])
	}
	unverified = append(unverified, t.best.invented...)
	if len(additions) == 0 {
		return t.best.text, unverified
	}
	body, marks := cutFinalMarks(t.best.text)
	return body + " " + strings.Join(additions, " ") + marks, unverified
}
