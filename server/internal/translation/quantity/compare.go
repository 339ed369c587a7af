package quantity

import (
	"slices"
	"strings"
)

// Comparison is the outcome of checking a translation against its source.
type Comparison struct {
	// Text is the translation with its units repaired.
	Text string
	// Missing lists the quantities of the source that Text lacks.
	Missing []Quantity
	// InventedNumbers lists the numbers of Text that the source lacks, as Text writes them.
	InventedNumbers []string
	// InventedCount is the count of InventedNumbers and of the currencies of Text that the source lacks.
	InventedCount int
}

// edit replaces the bytes from start to end with text.
type edit struct {
	start, end int
	text       string
}

// ListRequired returns the quantities that a translation of s must have, in order.
func (s Sentence) ListRequired() []Quantity {
	var required []Quantity
	for _, quantity := range s.quantities {
		if !quantity.isOptional || quantity.unit != nil && quantity.unit.kind == localCurrency {
			required = append(required, quantity)
		}
	}
	return required
}

// IsPhoneNumber reports whether q is a phone, card or account number.
func (q Quantity) IsPhoneNumber() bool {
	return q.kind == phoneNumber
}

// IsSpelledTime reports whether q is a time of day whose minutes are written in words.
func (q Quantity) IsSpelledTime() bool {
	return q.isSpelled && q.kind == clockNumber
}

// Simplify returns q with a dollar for a toman or a rial, and a Gregorian month for an Iranian one. The models keep
// these units and the sentence around them, and Compare then puts the true unit back.
func (q Quantity) Simplify() Quantity {
	switch {
	case q.kind == noNumber || q.unit == nil:
	case q.unit.kind == localCurrency:
		q.unit = dollar
	case q.unit.kind == iranianMonth:
		q.unit = january
	}
	return q
}

// Compare checks that translation, which is in language, has the quantities of s. Where a number has the right value
// and the wrong unit, it repairs the unit.
func (s Sentence) Compare(translation string, language Language) Comparison {
	required := s.ListRequired()
	if len(required) == 0 && !strings.ContainsAny(translation, "0123456789") {
		return Comparison{Text: translation}
	}
	target := Parse(translation)
	unmatched := slices.Clone(target.quantities)
	var edits []edit
	// The strictest test runs first, so that two equal numbers with different units pair up correctly.
	for _, canPair := range []func(source, candidate Quantity) bool{
		func(source, candidate Quantity) bool { return source.unit == candidate.unit },
		func(source, candidate Quantity) bool { return s.agreesOnUnit(source, target, candidate) },
		func(source, candidate Quantity) bool {
			return candidate.unit != nil && !candidate.isOptional && !s.isMeasureOfAnotherNumber(source, candidate.unit)
		},
	} {
		required = slices.DeleteFunc(required, func(source Quantity) bool {
			index := slices.IndexFunc(unmatched, func(candidate Quantity) bool {
				return source.hasValueOf(candidate) && canPair(source, candidate)
			})
			if index < 0 {
				// A month such as مهر is also another word, so the parser does not read it without a number.
				return source.kind == noNumber && (target.namesUnit(source.unit) || strings.Contains(translation, source.Format(language)))
			}
			candidate := unmatched[index]
			if source.isHarderToCheckAs(candidate) || !s.agreesOnUnit(source, target, candidate) {
				edits = append(edits, edit{candidate.Start, candidate.End, source.Format(language)})
			}
			unmatched = slices.Delete(unmatched, index, index+1)
			return true
		})
	}
	comparison := Comparison{Text: applyEdits(translation, edits), Missing: required}
	comparison.InventedNumbers = s.listInventedNumbers(translation, unmatched)
	comparison.InventedCount = len(comparison.InventedNumbers)
	if len(edits) > 0 {
		target = Parse(comparison.Text)
	}
	for unit := range target.units {
		if unit.isCurrency() && !s.namesUnit(unit) {
			comparison.InventedCount++
		}
	}
	return comparison
}

func (q Quantity) hasValueOf(other Quantity) bool {
	return q.value == other.value || q.value != "" && q.value == other.alternateValue || other.value != "" && q.alternateValue == other.value
}

// isHarderToCheckAs reports whether candidate has the value and unit of q in a form that a reader cannot compare at a
// glance, such as "93 هزار و 500" for 93,500, or "250 Thousand Toman".
func (q Quantity) isHarderToCheckAs(candidate Quantity) bool {
	if q.unit != candidate.unit {
		return false
	}
	isRespelled := q.isDigitsOnly && !candidate.isDigitsOnly && !candidate.isOptional && !candidate.amount.isOrdinal
	return isRespelled && q.value == candidate.value && q.amount.value > 2 || q.unit != nil && q.unit.kind == localCurrency
}

// agreesOnUnit allows a unit to stand apart from its number on one side, as in "$5 to $10" and "5 تا 10 دلار".
func (s Sentence) agreesOnUnit(source Quantity, target Sentence, candidate Quantity) bool {
	switch source.unit {
	case candidate.unit:
		return true
	case nil:
		// A measure is often spelled in a way that the unit table lacks, so only other kinds count as invented.
		return (s.namesUnit(candidate.unit) || candidate.unit.kind == measure) && !s.isMeasureOfAnotherNumber(source, candidate.unit)
	}
	return candidate.unit == nil && (candidate.isRangeStart && target.namesUnit(source.unit) || target.hasDetachedUnit(source.unit))
}

// isMeasureOfAnotherNumber reports whether source is a bare number and s gives unit to a different one. "2.5 ml twice"
// must not become "2.5 ml 2 ml", and removing the second unit would not bring the lost word back.
func (s Sentence) isMeasureOfAnotherNumber(source Quantity, unit *unit) bool {
	return source.unit == nil && !source.isRangeStart && unit.kind == measure && s.units[unit] && !s.detachedUnits[unit]
}

// hasDetachedUnit reports whether s names unit without a number, as in "tomorrow morning at 9".
// A currency never counts, because the reader could not tell which number it belongs to.
func (s Sentence) hasDetachedUnit(unit *unit) bool {
	return s.detachedUnits[unit] && !unit.isCurrency() || unit.kind == dayPeriod && s.detachedUnits[night]
}

func (s Sentence) namesUnit(unit *unit) bool {
	return s.units[unit] || unit.kind == dayPeriod && s.units[night]
}

// listInventedNumbers returns the numbers in digits among unmatched that no optional quantity of s accounts for.
func (s Sentence) listInventedNumbers(translation string, unmatched []Quantity) []string {
	var numbers []string
	for _, candidate := range unmatched {
		isImplied := slices.ContainsFunc(s.quantities, func(source Quantity) bool {
			return source.isOptional && source.hasValueOf(candidate)
		})
		if candidate.kind != noNumber && (!candidate.isSpelled || candidate.unit.isCurrency()) && !isImplied {
			numbers = append(numbers, translation[candidate.Start:candidate.End])
		}
	}
	return numbers
}

func applyEdits(text string, edits []edit) string {
	slices.SortFunc(edits, func(a, b edit) int { return a.start - b.start })
	var edited strings.Builder
	offset := 0
	for _, edit := range edits {
		edited.WriteString(text[offset:edit.start])
		edited.WriteString(edit.text)
		offset = edit.end
	}
	return edited.String() + text[offset:]
}
