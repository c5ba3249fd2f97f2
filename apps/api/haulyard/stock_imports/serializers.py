from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from haulyard.stock_imports.models import (
    ImportedPhoto,
    PhotoState,
    RowAction,
    StockImport,
    StockImportKey,
    StockImportRow,
)
from haulyard.stock_imports.reading.fields import ImportField
from haulyard.stock_imports.selectors import count_photos, count_rows

# The rest are paged by the rows endpoint.
MAX_INLINE_ERROR_ROW_COUNT = 50
MAX_INLINE_PHOTO_FAILURE_COUNT = 20


class StockImportUploadSerializer(serializers.Serializer[Any]):
    file = serializers.FileField(max_length=255, allow_empty_file=True, help_text="CSV or XLSX.")
    remove_missing = serializers.BooleanField(default=False)
    publish = serializers.BooleanField(default=False)
    commit = serializers.BooleanField(
        allow_null=True,
        default=None,
        help_text="Commit without a review. The default is true with an API key, else false.",
    )


class StockImportUpdateSerializer(serializers.Serializer[Any]):
    mapping = serializers.DictField(
        child=serializers.ChoiceField(ImportField.choices),
        required=False,
        help_text="The field of each column to correct, by the column's header.",
    )
    answers = serializers.DictField(
        child=serializers.CharField(max_length=500),
        required=False,
        help_text="The value of the chosen option, by the question's key.",
    )
    remove_missing = serializers.BooleanField(required=False)
    publish = serializers.BooleanField(required=False)


class StockImportRowQuerySerializer(serializers.Serializer[Any]):
    action = serializers.ChoiceField(RowAction.choices, required=False)


class StockImportSummarySerializer(serializers.Serializer[Any]):
    created_count = serializers.IntegerField()
    updated_count = serializers.IntegerField()
    unchanged_count = serializers.IntegerField()
    invalid_count = serializers.IntegerField()
    skipped_count = serializers.IntegerField()
    missing_count = serializers.IntegerField()
    removed_count = serializers.IntegerField()
    draft_count = serializers.IntegerField(help_text="Rows that are drafts unless published.")
    applied_count = serializers.IntegerField(help_text="The commit's progress, of total_count.")
    total_count = serializers.IntegerField()


class StockImportColumnSerializer(serializers.Serializer[Any]):
    header = serializers.CharField()
    field = serializers.ChoiceField(ImportField.choices)
    example = serializers.CharField()


class StockImportOptionSerializer(serializers.Serializer[Any]):
    value = serializers.CharField()
    label = serializers.CharField()  # type: ignore[assignment]  # Shadows Field.label.


class StockImportFieldOptionSerializer(StockImportOptionSerializer):
    value = serializers.ChoiceField(ImportField.choices)  # type: ignore[assignment]  # Narrowed.


class StockImportQuestionSerializer(serializers.Serializer[Any]):
    key = serializers.CharField()
    prompt = serializers.CharField()
    options = StockImportOptionSerializer(many=True)
    is_required = serializers.BooleanField(help_text="It blocks the commit until it is answered.")
    answer = serializers.CharField(allow_null=True)
    default = serializers.CharField(allow_null=True, help_text="Assumed while answer is null.")


class StockImportCellErrorSerializer(serializers.Serializer[Any]):
    column = serializers.CharField()
    value = serializers.CharField()
    message = serializers.CharField()


class StockImportErrorSerializer(StockImportCellErrorSerializer):
    sheet = serializers.CharField()
    row = serializers.IntegerField()
    identifier = serializers.CharField()


class StockImportChangeSerializer(serializers.Serializer[Any]):
    label = serializers.CharField()  # type: ignore[assignment]  # Shadows Field.label.
    before = serializers.CharField()
    after = serializers.CharField()


class StockImportRowSerializer(serializers.ModelSerializer[StockImportRow]):
    changes = StockImportChangeSerializer(many=True, read_only=True)
    cell_errors = StockImportCellErrorSerializer(source="errors", many=True, read_only=True)

    class Meta:
        model = StockImportRow
        fields = [
            "position",
            "sheet",
            "row",
            "action",
            "listing_id",
            "identifier",
            "title",
            "note",
            "changes",
            "cell_errors",
        ]
        read_only_fields = fields


class StockImportPhotoFailureSerializer(serializers.ModelSerializer[ImportedPhoto]):
    title = serializers.CharField(source="listing.title", read_only=True)

    class Meta:
        model = ImportedPhoto
        fields = ["id", "title", "url", "failure_message"]
        read_only_fields = fields


class StockImportPhotosSerializer(serializers.Serializer[Any]):
    pending_count = serializers.IntegerField()
    attached_count = serializers.IntegerField()
    failed_count = serializers.IntegerField()
    failures = StockImportPhotoFailureSerializer(many=True)


class StockImportHeadSerializer(serializers.ModelSerializer[StockImport]):
    api_key_name = serializers.CharField(source="api_key.name", read_only=True, allow_null=True)

    class Meta:
        model = StockImport
        fields = [
            "id",
            "file_name",
            "status",
            "failure_message",
            "row_count",
            "api_key_name",
            "created_at",
            "commit_requested_at",
        ]
        read_only_fields = fields


class StockImportSerializer(StockImportHeadSerializer):
    summary = serializers.SerializerMethodField()
    row_errors = serializers.SerializerMethodField()
    photos = serializers.SerializerMethodField()
    columns = StockImportColumnSerializer(many=True, read_only=True)
    private_columns = serializers.ListField(child=serializers.CharField(), read_only=True)
    field_options = serializers.SerializerMethodField()
    questions = StockImportQuestionSerializer(many=True, read_only=True)

    class Meta(StockImportHeadSerializer.Meta):
        fields = [
            *StockImportHeadSerializer.Meta.fields,
            "remove_missing",
            "publish",
            "omitted_row_count",
            "summary",
            "row_errors",
            "photos",
            "columns",
            "private_columns",
            "field_options",
            "questions",
        ]
        read_only_fields = fields

    @extend_schema_field(StockImportSummarySerializer)
    def get_summary(self, stock_import: StockImport) -> dict[str, int]:
        return count_rows(stock_import)

    @extend_schema_field(StockImportErrorSerializer(many=True))
    def get_row_errors(self, stock_import: StockImport) -> list[dict[str, Any]]:
        invalid_rows = stock_import.rows.filter(action=RowAction.INVALID)
        return [
            {"sheet": row.sheet, "row": row.row, "identifier": row.identifier, **error}
            for row in invalid_rows[:MAX_INLINE_ERROR_ROW_COUNT]
            for error in row.errors
        ]

    @extend_schema_field(StockImportPhotosSerializer)
    def get_photos(self, stock_import: StockImport) -> dict[str, Any]:
        failures = stock_import.photos.filter(state__in=[PhotoState.FAILED, PhotoState.REFUSED])
        failures = failures.select_related("listing").order_by("id")[
            :MAX_INLINE_PHOTO_FAILURE_COUNT
        ]
        return StockImportPhotosSerializer(
            {**count_photos(stock_import), "failures": failures}
        ).data

    @extend_schema_field(StockImportFieldOptionSerializer(many=True))
    def get_field_options(self, stock_import: StockImport) -> list[dict[str, str]]:
        return [{"value": field.value, "label": str(field.label)} for field in ImportField]


class StockImportKeySerializer(serializers.ModelSerializer[StockImportKey]):
    class Meta:
        model = StockImportKey
        fields = ["id", "name", "prefix", "created_at", "last_used_at"]
        read_only_fields = ["id", "prefix", "created_at", "last_used_at"]


class NewStockImportKeySerializer(serializers.Serializer[Any]):
    key = StockImportKeySerializer()
    secret = serializers.CharField(help_text="Returned only once.")
