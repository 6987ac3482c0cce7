package csvimport

import (
	"cmp"
	"errors"
	"io"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/htmlindex"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"pozornik/server/internal/domain"
)

// textReader yields a file as valid UTF-8 with LF line endings. Its error is
// sticky, because bufio.Reader.Peek consumes the one that it returns.
type textReader struct {
	source                io.Reader
	line                  int
	byteCount             int64
	followsCarriageReturn bool
	// byteLimit bounds the memory that encoding/csv spends on an unterminated row.
	byteLimit int64
	err       error
}

var errRowTooLong = errors.New("row exceeds maxRowBytes")

func newTextReader(file io.Reader, encodingName string) (*textReader, error) {
	var decoder transform.Transformer = transform.Nop
	if encodingName != "" {
		namedEncoding, err := htmlindex.Get(encodingName)
		if err != nil {
			return nil, domain.NewError(domain.CodeUnknownEncoding, domain.Params{"name": encodingName})
		}
		decoder = namedEncoding.NewDecoder()
	}
	source := transform.NewReader(file, transform.Chain(unicode.BOMOverride(decoder), encoding.UTF8Validator))
	return &textReader{source: source, line: 1, byteLimit: maxRowBytes}, nil
}

func (r *textReader) Read(buffer []byte) (int, error) {
	if r.err == nil && r.byteCount >= r.byteLimit {
		r.err = errRowTooLong
	}
	if r.err != nil {
		return 0, r.err
	}
	readCount, err := r.source.Read(buffer[:min(int64(len(buffer)), r.byteLimit-r.byteCount)])
	output := r.convertLineEndings(buffer[:readCount])
	r.byteCount += int64(len(output))
	if errors.Is(err, encoding.ErrInvalidUTF8) {
		err = newLineError(r.line, domain.CodeInvalidEncoding, nil)
	}
	r.err = cmp.Or(r.err, err)
	return len(output), r.err
}

// convertLineEndings rewrites CRLF, and the lone CR of Excel for Mac, in place.
// It stops at a NUL, which occurs in a workbook and never in text.
func (r *textReader) convertLineEndings(input []byte) []byte {
	output := input[:0]
	for _, character := range input {
		switch {
		case character == 0:
			r.err = newLineError(r.line, domain.CodeBinaryFile, nil)
			return output
		case character == '\r' || (character == '\n' && !r.followsCarriageReturn):
			output = append(output, '\n')
			r.line++
		case character != '\n':
			output = append(output, character)
		}
		r.followsCarriageReturn = character == '\r'
	}
	return output
}

func newLineError(line int, code domain.Code, params domain.Params) error {
	return &domain.ImportError{Problems: []domain.ImportProblem{{Line: line, Failure: domain.NewError(code, params)}}}
}
